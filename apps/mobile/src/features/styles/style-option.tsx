import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface StyleOptionProps {
  name: string;
  width: number;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
  /** The thumbnail. */
  children: ReactNode;
}

const useStyles = createStyles((colors) => ({
  ring: {
    position: 'absolute',
    inset: -4,
    borderWidth: 2,
    borderColor: colors.wax,
    borderRadius: radius.paper,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: space.xs,
    borderRadius: space.md,
    borderWidth: 1.5,
    borderColor: colors.paper,
    backgroundColor: colors.wax,
  },
  lockedBadge: { backgroundColor: colors.ink },
}));

export function StyleOption({
  name,
  width,
  isSelected,
  isLocked,
  onPress,
  children,
}: StyleOptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${name}, Premium, locked` : name}
      onPress={onPress}
      style={{ width, gap: space.sm }}
    >
      <View>
        {children}
        {isSelected && <View style={styles.ring} />}
        {(isSelected || isLocked) && (
          <View style={[styles.badge, isLocked && styles.lockedBadge]}>
            <Icon glyph={isLocked ? Lock : Check} color="paper" size={13} />
          </View>
        )}
      </View>
      <Text variant="caption" color={isSelected ? 'wax' : 'ink'} isCentered>
        {name}
      </Text>
    </Touchable>
  );
}
