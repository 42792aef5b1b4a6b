import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Row } from './layout';
import { FixedBar, Heading } from './text';
import { space } from './theme';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** On a phone these render outside the navigator: use `router`, not navigation hooks. */
  children: ReactNode;
}

export const sheetStyles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: space.sm, paddingVertical: space.xs },
  title: { flex: 1, minWidth: 0, textAlign: 'left' },
  body: { gap: space.lg, paddingHorizontal: 20, paddingTop: space.xs, paddingBottom: space.xl },
});

export function SheetHeader({ title, onClose }: Omit<SheetProps, 'children'>) {
  return (
    <FixedBar>
      <Row style={sheetStyles.header}>
        <Heading style={sheetStyles.title}>{title}</Heading>
        <IconButton label="Close" glyph={X} onPress={onClose} />
      </Row>
    </FixedBar>
  );
}
