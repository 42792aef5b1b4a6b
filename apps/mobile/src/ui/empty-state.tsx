import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, space } from './theme';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

const useStyles = createStyles((colors) => ({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 380,
    paddingVertical: 48,
    paddingHorizontal: space.lg,
  },
  outerRing: {
    padding: 5,
    marginBottom: space.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 60,
    transform: [{ rotate: '-8deg' }],
  },
  innerRing: {
    padding: 20,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: 60,
  },
}));

export function EmptyState({ glyph, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column style={styles.container}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon glyph={glyph} color="pencil" size={34} />
        </View>
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="pencil" isCentered>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}
