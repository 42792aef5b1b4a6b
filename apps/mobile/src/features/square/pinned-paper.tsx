import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Card } from '../../ui/layout';
import { createStyles, space, useColors } from '../../ui/theme';

function Pin({ color }: { color: string }) {
  return (
    <Svg width={30} height={30} viewBox="0 0 30 30">
      <Ellipse cx={18} cy={19} rx={9} ry={8} fill="black" opacity={0.2} />
      <Circle cx={15} cy={15} r={9} fill={color} />
      <Circle cx={15.5} cy={15.5} r={6} fill="black" opacity={0.25} />
      <Circle cx={14} cy={13} r={5.8} fill={color} />
      <Circle cx={14} cy={13} r={5.8} fill="white" opacity={0.16} />
      <Ellipse cx={12.2} cy={10.8} rx={2.2} ry={1.5} fill="white" opacity={0.65} />
    </Svg>
  );
}

function Tape({ color }: { color: string }) {
  return (
    <Svg width={92} height={26} viewBox="0 0 92 26">
      <Path
        d="M3 5 89 1l-2 4 3 3-2 3 3 4-2 3 2 3L4 25l2-4-3-3 2-3-3-3 3-4z"
        fill={color}
        opacity={0.5}
      />
      <Path
        d="m10 23 8-17m6 16 8-17m6 17 8-17m6 16 8-17m6 16 8-17"
        stroke="white"
        strokeWidth={3}
        opacity={0.35}
      />
    </Svg>
  );
}

const variants = [
  { Fastener: Pin, color: 'wax', rotate: '-0.7deg', alignSelf: 'flex-start' },
  { Fastener: Pin, color: 'airmail', rotate: '0.5deg', alignSelf: 'flex-end' },
  { Fastener: Pin, color: 'moss', rotate: '-0.3deg', alignSelf: 'center' },
  { Fastener: Pin, color: 'wax', rotate: '0.8deg', alignSelf: 'flex-end' },
  { Fastener: Tape, color: 'airmail', rotate: '-0.5deg', alignSelf: 'center' },
  { Fastener: Tape, color: 'moss', rotate: '0.4deg', alignSelf: 'flex-start' },
] as const;

const useStyles = createStyles((colors) => ({
  paper: {
    width: '100%',
    marginTop: space.md,
    paddingTop: space.xl,
    paddingBottom: space.xs,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  staggeredPaper: { width: '86%' },
  fastener: { position: 'absolute', top: -space.md, alignSelf: 'center' },
}));

interface PinnedPaperProps {
  /** A non-negative integer that chooses the fastener and the angle. */
  seed?: number;
  /** Narrower than its column, and set to one side. */
  isStaggered?: boolean;
  role?: 'article';
  children: ReactNode;
}

/** A piece of paper, fastened slightly askew. */
export function PinnedPaper({ seed = 0, isStaggered, role, children }: PinnedPaperProps) {
  const colors = useColors();
  const styles = useStyles();
  const { Fastener, color, rotate, alignSelf } = variants[seed % variants.length] ?? variants[0];
  return (
    <Card
      role={role}
      style={[
        styles.paper,
        isStaggered && styles.staggeredPaper,
        { alignSelf, transform: [{ rotate }] },
      ]}
    >
      <View aria-hidden style={styles.fastener}>
        <Fastener color={colors[color]} />
      </View>
      {children}
    </Card>
  );
}
