import { StyleSheet, View, type ViewProps } from 'react-native';
import { Heading } from './text';
import { createStyles, paperShadow, radius, space } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

export function Column({ gap = 'md', style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: space[gap] }, style]} />;
}

export function Row({
  gap = 'md',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }) {
  return (
    <View
      {...props}
      style={[styles.row, isWrapping && styles.wrapping, { gap: space[gap] }, style]}
    />
  );
}

const useCardStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.paper,
    borderRadius: radius.paper,
    boxShadow: paperShadow,
    padding: space.lg,
  },
}));

/** A piece of paper on the desk. */
export function Card({ style, ...props }: StackProps) {
  return <Column {...props} style={[useCardStyles().card, style]} />;
}

export function Section({ title, children, ...props }: StackProps & { title: string }) {
  return (
    <Column gap="sm" {...props}>
      <Heading variant="postmark" color="pencil">
        {title}
      </Heading>
      {children}
    </Column>
  );
}
