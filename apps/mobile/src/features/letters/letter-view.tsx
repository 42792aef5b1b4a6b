import { stationeryArt, type Letter, type MemberSummary } from '@penpal/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDay } from '../../ui/dates';
import { Card, Column } from '../../ui/layout';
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

interface LetterViewProps {
  letter: Letter;
  penPal: MemberSummary;
  passage?: Passage;
  /** Leaves out the ornament, dateline and signature, for a panel with little room. */
  isCompact?: boolean;
}

function SealedLetter({
  letter,
  sender,
  recipient,
}: {
  letter: Letter;
  sender: MemberSummary;
  recipient: MemberSummary;
}) {
  const openLetter = useOpenLetter();
  const envelopeWidth = Math.min(useWindowDimensions().width - 2 * space.xl, maxEnvelopeWidth);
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

function OpenLetter({
  letter,
  body,
  sender,
  passage,
  isCompact,
}: Omit<LetterViewProps, 'penPal'> & { body: string; sender: MemberSummary }) {
  const { stationeryId } = letter;
  const inkStyle = getInkStyle(stationeryId);
  const text = passage ? (
    <PassageText body={body} passage={passage} style={inkStyle} />
  ) : (
    <MemberText selectable text={body} style={inkStyle} />
  );
  return (
    <View>
      {isCompact ? (
        <Card style={{ backgroundColor: stationeryArt[stationeryId].paper }}>{text}</Card>
      ) : (
        <LetterSheet stationeryId={stationeryId} sender={sender} writtenAt={letter.createdAt}>
          {text}
        </LetterSheet>
      )}
      <View style={styles.belowSheet}>
        {!letter.isMine && <LetterSafetyButton letterId={letter.id} sender={sender} />}
      </View>
    </View>
  );
}

/** A letter as its sheet, or as its envelope while it is unread or in transit. */
export function LetterView({ penPal, ...props }: LetterViewProps) {
  const { letter } = props;
  const viewer = useOwnMember();
  const [sender, recipient] = letter.isMine ? [viewer, penPal] : [penPal, viewer];
  return (
    <Column gap="sm">
      <LetterLabelList letter={letter} sender={sender} />
      {letter.body === null || letter.isUnread ? (
        <SealedLetter letter={letter} sender={sender} recipient={recipient} />
      ) : (
        <OpenLetter {...props} body={letter.body} sender={sender} />
      )}
    </Column>
  );
}
