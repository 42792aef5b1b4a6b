import { Linking } from 'react-native';
import { serverUrl } from '../../api/server-url';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';

export function openPublicPage(path: '/rules' | '/privacy' | '/terms'): void {
  void Linking.openURL(serverUrl + path);
}

export function PolicyLinks() {
  return (
    <Row gap="sm" isWrapping style={{ justifyContent: 'center' }}>
      <Button label="Community rules" variant="quiet" onPress={() => openPublicPage('/rules')} />
      <Button label="Privacy notice" variant="quiet" onPress={() => openPublicPage('/privacy')} />
    </Row>
  );
}
