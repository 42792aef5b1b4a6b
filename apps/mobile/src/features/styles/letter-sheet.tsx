import { stationeryArt, type MemberSummary, type StationeryId } from '@penpal/contract';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../ui/text';
import { fonts, typography } from '../../ui/theme';
import { formatDateline } from './dateline';
import { getFaintInkColor, getInkStyle, Stationery } from './stationery';

interface LetterSheetProps {
  stationeryId: StationeryId;
  sender: MemberSummary;
  writtenAt: string;
  /** The body, styled with `getInkStyle`. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const { lineHeight } = typography.letter;

const styles = StyleSheet.create({
  dateline: { lineHeight, marginBottom: lineHeight, textAlign: 'right' },
  signature: { marginTop: lineHeight, textAlign: 'right' },
  handwritten: { fontFamily: fonts.letterItalic },
});

/** A sheet of stationery with a dateline above the body and a signature below it. */
export function LetterSheet({
  stationeryId,
  sender,
  writtenAt,
  children,
  style,
}: LetterSheetProps) {
  const { isTypewritten } = stationeryArt[stationeryId];
  return (
    <Stationery stationeryId={stationeryId} style={style}>
      <Text variant="postmark" style={[styles.dateline, { color: getFaintInkColor(stationeryId) }]}>
        {formatDateline(sender.country, writtenAt)}
      </Text>
      {children}
      <Text
        style={[getInkStyle(stationeryId), styles.signature, !isTypewritten && styles.handwritten]}
      >
        {sender.displayName}
      </Text>
    </Stationery>
  );
}
