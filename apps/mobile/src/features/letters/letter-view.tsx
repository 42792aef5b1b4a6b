import type { Letter, MemberSummary } from '@penpal/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDay } from '../../ui/dates';
import { Column } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOwnMember } from '../accounts/use-own-member';
import { Envelope } from '../styles/envelope';
import { LetterSheet } from '../styles/letter-sheet';
import { getInkStyle } from '../styles/stationery';
import { LetterLabelList } from './letter-labels';
import { PassageText, type Passage } from './passage-text';
import { LetterSafetyButton } from './safety-button';
import { useOpenLetter } from './use-open-letter';

const maxEnvelopeWidth = 340;

const styles = StyleSheet.create({
  belowSheet: { minHeight: space.lg, alignItems: 'flex-end' },
  envelope: { alignItems: 'center', paddingVertical: space.lg },
});

/** A letter as its sheet, or as its envelope while it is unread or in transit. */
export function LetterView({
  letter,
  penPal,
  passage,
}: {
  letter: Letter;
  penPal: MemberSummary;
  passage?: Passage;
}) {
  const viewer = useOwnMember();
  const openLetter = useOpenLetter();
  const envelopeWidth = Math.min(useWindowDimensions().width - 2 * space.xl, maxEnvelopeWidth);
  const [sender, recipient] = letter.isMine ? [viewer, penPal] : [penPal, viewer];

  if (letter.body !== null && !letter.isUnread) {
    const inkStyle = getInkStyle(letter.stationeryId);
    return (
      <Column gap="sm">
        <LetterLabelList letter={letter} sender={sender} />
        <View>
          <LetterSheet
            stationeryId={letter.stationeryId}
            sender={sender}
            writtenAt={letter.createdAt}
          >
            {passage ? (
              <PassageText body={letter.body} passage={passage} style={inkStyle} />
            ) : (
              <MemberText selectable text={letter.body} style={inkStyle} />
            )}
          </LetterSheet>
          <View style={styles.belowSheet}>
            {!letter.isMine && <LetterSafetyButton letterId={letter.id} sender={sender} />}
          </View>
        </View>
      </Column>
    );
  }

  const envelope = (
    <Column style={styles.envelope}>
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
