import { stationeryArt, type MemberSummary, type StationeryId } from '@penpal/contract';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { getCountryName } from '../../ui/catalogue-names';
import { formatDate } from '../../ui/dates';
import { Text } from '../../ui/text';
import { fonts, typography } from '../../ui/theme';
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
  const date = formatDate(writtenAt);
  return (
    <Stationery stationeryId={stationeryId} style={style}>
      <Text variant="postmark" style={[styles.dateline, { color: getFaintInkColor(stationeryId) }]}>
        {sender.country ? `${getCountryName(sender.country)}, ${date}` : date}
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
