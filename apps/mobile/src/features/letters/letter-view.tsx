import type { Letter, MemberSummary } from '@penpal/contract';
import { useWindowDimensions } from 'react-native';
import { formatDay } from '../../ui/dates';
import { Column } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOwnMember } from '../accounts/use-me';
import { Envelope } from '../styles/envelope';
import { LetterSheet } from '../styles/letter-sheet';
import { getInkStyle } from '../styles/stationery';
import { useOpenLetter } from './use-open-letter';

const maxEnvelopeWidth = 340;

/** A letter as its sheet, or as its envelope while it is unread or in transit. */
export function LetterView({ letter, penPal }: { letter: Letter; penPal: MemberSummary }) {
  const viewer = useOwnMember();
  const openLetter = useOpenLetter();
  const envelopeWidth = Math.min(useWindowDimensions().width - 2 * space.xl, maxEnvelopeWidth);
  const [sender, recipient] = letter.isMine ? [viewer, penPal] : [penPal, viewer];

  if (letter.body !== null && !letter.isUnread) {
    return (
      <LetterSheet stationeryId={letter.stationeryId} sender={sender} writtenAt={letter.createdAt}>
        <MemberText selectable text={letter.body} style={getInkStyle(letter.stationeryId)} />
      </LetterSheet>
    );
  }

  const envelope = (
    <Column style={{ alignItems: 'center', paddingVertical: space.lg }}>
      <Envelope
        envelopeId={letter.envelopeId}
        width={envelopeWidth}
        addressee={recipient.displayName}
        postmark={{ country: sender.country, sentAt: letter.createdAt }}
      />
      <Text variant="postmark" color="pencil" isCentered>
        {letter.isUnread ? 'Tap to open' : `Arrives ${formatDay(letter.arrivesAt)}`}
      </Text>
    </Column>
  );
  if (!letter.isUnread) return envelope;
  return (
    <Touchable
      role="button"
      aria-label={`Open the letter from ${sender.displayName}`}
      onPress={() => openLetter({ id: letter.id })}
    >
      {envelope}
    </Touchable>
  );
}
