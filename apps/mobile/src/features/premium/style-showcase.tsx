import { envelopeStyles } from '@penpal/contract';
import { Row } from '../../ui/layout';
import { Envelope } from '../styles/envelope';

export function StyleShowcase() {
  return (
    <Row gap="sm" isWrapping>
      {envelopeStyles
        .filter((style) => style.isPremium)
        .map((style) => (
          <Envelope key={style.id} envelopeId={style.id} width={88} />
        ))}
    </Row>
  );
}
