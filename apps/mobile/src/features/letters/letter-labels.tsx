import type { Caution, LetterLabels, MemberSummary } from '@penpal/contract';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Button } from '../../ui/button';
import { Tag } from '../../ui/chip';
import { formatList } from '../../ui/format-list';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { openSafetySheet } from '../safety/safety-sheet-host';

const cautionNames: Record<Caution, string> = {
  payment: 'payment details',
  link: 'a link',
  phone: 'a phone number',
  handle: 'a way to talk elsewhere',
};

/** The "Also sent to others" label and the scam caution of a letter, if it has them. */
export function LetterLabelList({
  letter,
  sender,
}: {
  letter: LetterLabels & { id: string };
  sender: MemberSummary;
}) {
  return (
    <>
      {letter.isAlsoSentToOthers && (
        <Row>
          <Tag label="Also sent to others" color="airmail" />
        </Row>
      )}
      {letter.cautions.length > 0 && (
        <Row gap="sm" isWrapping>
          <Icon glyph={ShieldAlert} color="pencil" />
          <Text variant="caption" color="pencil" style={{ flex: 1, minWidth: 150 }}>
            This letter mentions{' '}
            {formatList(letter.cautions.map((caution) => cautionNames[caution]))}. Take your time,
            and never send money.
          </Text>
          <Button
            label="Report"
            variant="quiet"
            onPress={() =>
              openSafetySheet({
                member: sender,
                target: { type: 'letter', id: letter.id },
                initialReason: 'scam',
              })
            }
          />
        </Row>
      )}
    </>
  );
}
