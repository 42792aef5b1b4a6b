import { sideMarginRatio, stationeryArt, type StationeryId } from '@penpal/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { fonts, paperShadow, radius, typography } from '../../ui/theme';
import { StationeryBackdrop } from './stationery-backdrop';

const typewriterFont = { fontFamily: fonts.postmark, fontSize: 16.5 };

const styles = StyleSheet.create({
  sheet: { borderRadius: radius.paper, boxShadow: paperShadow },
  content: { flexGrow: 1, paddingHorizontal: `${sideMarginRatio * 100}%` },
});

/** The typeface and ink for writing on a stationery. */
export function getInkStyle(
  stationeryId: StationeryId,
): TextStyle & { color: string; fontSize: number } {
  const { ink, isTypewritten } = stationeryArt[stationeryId];
  return { ...typography.letter, ...(isTypewritten && typewriterFont), color: ink };
}

/** A lighter ink for datelines and placeholders, still at 4.5:1 against the paper. */
export function getFaintInkColor(stationeryId: StationeryId): string {
  return stationeryArt[stationeryId].faintInk;
}

interface StationeryProps {
  stationeryId: StationeryId;
  /** Each child must be a whole number of letter lines high, so that text stays on the ruling. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Stationery({ stationeryId, children, style }: StationeryProps) {
  const { paper, marginTop, marginBottom } = stationeryArt[stationeryId];
  return (
    <View style={[styles.sheet, { backgroundColor: paper }, style]}>
      <StationeryBackdrop stationeryId={stationeryId} />
      <View style={[styles.content, { paddingTop: marginTop, paddingBottom: marginBottom }]}>
        {children}
      </View>
    </View>
  );
}
