import {
  envelopeStyles,
  stationeryStyles,
  type EnvelopeId,
  type StationeryId,
} from '@penpal/contract';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';

interface StyleChoice {
  stationeryId: StationeryId;
  envelopeId: EnvelopeId;
}

interface StylePickerSheetProps {
  kind: 'stationery' | 'envelope';
  draft: StyleChoice & { body: string };
  addressee: string;
  senderCountry: string | null;
  isPremium: boolean;
  onChange: (choice: Partial<StyleChoice>) => void;
  onLockedStylePress: () => void;
  onClose: () => void;
}

export function StylePickerSheet({
  kind,
  draft,
  isPremium,
  onChange,
  onLockedStylePress,
  onClose,
}: StylePickerSheetProps) {
  const styles = kind === 'stationery' ? stationeryStyles : envelopeStyles;
  return (
    <Sheet title={kind === 'stationery' ? 'Stationery' : 'Envelope'} onClose={onClose}>
      <Row role="radiogroup" isWrapping>
        {styles.map((style) => (
          <Chip
            key={style.id}
            role="radio"
            label={style.name}
            isSelected={draft[`${kind}Id`] === style.id}
            onPress={() =>
              style.isPremium && !isPremium
                ? onLockedStylePress()
                : onChange({ [`${kind}Id`]: style.id })
            }
          />
        ))}
      </Row>
    </Sheet>
  );
}
