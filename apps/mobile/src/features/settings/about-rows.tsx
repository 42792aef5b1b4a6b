import AtSign from 'lucide-react-native/icons/at-sign';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { Linking } from 'react-native';
import { useServiceInfo } from '../../api/use-service-info';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { openPublicPage } from '../accounts/policy-links';

function openMailApp(address: string): void {
  // openURL rejects on a phone that has no mail app.
  Linking.openURL(`mailto:${address}`).catch(() => showToast(`Write to us at ${address}`));
}

export function AboutRows() {
  const contactEmail = useServiceInfo()?.contactEmail;
  return (
    <>
      <ListRow
        label="Community rules"
        glyph={ScrollText}
        onPress={() => openPublicPage('/rules')}
      />
      <ListRow label="Privacy notice" glyph={Lock} onPress={() => openPublicPage('/privacy')} />
      {contactEmail !== undefined && (
        <ListRow
          label="Contact us"
          detail={contactEmail}
          glyph={AtSign}
          onPress={() => openMailApp(contactEmail)}
        />
      )}
    </>
  );
}
