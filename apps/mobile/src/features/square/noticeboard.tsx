import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { createStyles, maxContentWidth, space, useColors, useIsWideLayout } from '../../ui/theme';

const tileSize = 132;
const frameWidth = 7;

/** A repeatable pseudo-random number from 0 to 1. */
function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}

/** An SVG path of `count` short strokes, scattered over one tile. */
function buildFleckPath(count: number, seed: number): string {
  const strokes = Array.from({ length: count }, (_, index) => {
    const getNoise = (offset: number) => computeNoise(seed + index * 4 + offset);
    const start = [getNoise(0) * tileSize, getNoise(1) * tileSize];
    const extent = [getNoise(2) * 4 - 2, getNoise(3) * 4 - 2];
    return `M${start.map(Math.round).join(' ')}l${extent.map(Math.round).join(' ')}`;
  });
  return strokes.join('');
}

const fleckLayers = [
  { path: buildFleckPath(150, 1), color: 'wood', width: 4.5, opacity: 0.1 },
  { path: buildFleckPath(320, 1000), color: 'wood', width: 1.3, opacity: 0.32 },
  { path: buildFleckPath(170, 3000), color: 'paper', width: 1.8, opacity: 0.34 },
] as const;

function CorkTexture() {
  const colors = useColors();
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
            {fleckLayers.map(({ path, color, width, opacity }) => (
              <Path
                key={width}
                d={path}
                stroke={colors[color]}
                strokeWidth={width}
                strokeOpacity={opacity}
                strokeLinecap="round"
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  board: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: frameWidth,
    borderColor: colors.wood,
    backgroundColor: colors.cork,
  },
  wideBoard: {
    width: '96%',
    maxWidth: maxContentWidth - space.lg * 2,
    alignSelf: 'center',
    marginBottom: space.lg,
    borderWidth: frameWidth,
    borderRadius: frameWidth,
  },
  frameShadow: { pointerEvents: 'none', boxShadow: 'inset 0 5px 6px -3px rgba(30, 20, 5, 0.45)' },
}));

/** A framed cork board that fills the rest of the screen. On a phone, only its top rail shows. */
export function Noticeboard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.board, useIsWideLayout() && styles.wideBoard]}>
      <CorkTexture />
      {children}
      <View style={[StyleSheet.absoluteFill, styles.frameShadow]} />
    </View>
  );
}
