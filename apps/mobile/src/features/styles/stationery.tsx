import type { StationeryId } from '@penpal/contract';
import type { ReactNode } from 'react';
import { View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { paperShadow, radius, space, typography } from '../../ui/theme';

const paperColors: Partial<Record<StationeryId, string>> = {
  onionskin: '#E6EFF5',
  midnight: '#1B2147',
};

/** The typeface and ink for writing on a stationery. */
export function getInkStyle(stationeryId: StationeryId): TextStyle & { color: string } {
  return { ...typography.letter, color: stationeryId === 'midnight' ? '#ECE5D6' : '#1F2A3C' };
}

/** A lighter ink for datelines and placeholders, still at 4.5:1 against the paper. */
export function getFaintInkColor(stationeryId: StationeryId): string {
  return stationeryId === 'midnight' ? '#B3AC9E' : '#5F594F';
}

interface StationeryProps {
  stationeryId: StationeryId;
  /** Each child must be a whole number of letter lines high, so that text stays on the ruling. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Stationery({ stationeryId, children, style }: StationeryProps) {
  const backgroundColor = paperColors[stationeryId] ?? '#FBF8F1';
  return (
    <View
      style={[
        { backgroundColor, padding: space.xl, borderRadius: radius.paper, boxShadow: paperShadow },
        style,
      ]}
    >
      {children}
    </View>
  );
}
