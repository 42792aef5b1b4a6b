// Import each glyph as 'lucide-react-native/icons/name': Metro would bundle the whole index.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type Colors } from './theme';

export type Glyph = LucideIcon;

export function Icon({
  glyph: GlyphComponent,
  color = 'ink',
  size = 20,
}: {
  glyph: Glyph;
  color?: keyof Colors;
  size?: number;
}) {
  return (
    <View aria-hidden>
      <GlyphComponent color={useColors()[color]} size={size} strokeWidth={1.7} />
    </View>
  );
}
