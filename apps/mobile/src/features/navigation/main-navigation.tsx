import { usePathname } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Pin from 'lucide-react-native/icons/pin';
import Settings from 'lucide-react-native/icons/settings';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { appendBadgeCount, Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { FixedBar, Text } from '../../ui/text';
import { createStyles, layoutStyles, paperShadow, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenTab } from '../../ui/use-open-tab';
import { useMailboxBadges } from '../letters/mailbox-badges';

const destinations = [
  { href: '/picks', label: 'Picks', glyph: Sunrise },
  { href: '/square', label: 'Square', glyph: Pin },
  { href: '/mailbox', label: 'Mailbox', glyph: Mail },
  { href: '/settings', label: 'Settings', glyph: Settings },
];

const useStyles = createStyles((colors) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  tabBadge: { position: 'absolute', top: 3, left: '54%' },
  sidebar: {
    width: 208,
    gap: space.xs,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  wordmark: { padding: space.md, marginBottom: space.md },
  sidebarItem: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.paper,
  },
  currentSidebarItem: { backgroundColor: colors.paper, boxShadow: paperShadow },
}));

function useDestinations() {
  const pathname = usePathname().replace(/^\/(letters|notes|search|drafts)/, '/mailbox');
  const openTab = useOpenTab();
  const { totalCount, requestCount } = useMailboxBadges();
  return destinations.map((destination) => {
    const isCurrent = pathname.startsWith(destination.href);
    const badgeCount = destination.href === '/mailbox' ? totalCount : 0;
    const hasOnlyRequests = badgeCount > 0 && badgeCount === requestCount;
    return {
      ...destination,
      isCurrent,
      badgeCount,
      color: isCurrent ? ('wax' as const) : ('pencil' as const),
      tabProps: {
        role: 'tab' as const,
        'aria-label': appendBadgeCount(destination.label, badgeCount),
        'aria-selected': isCurrent,
        onPress: () => openTab(hasOnlyRequests ? '/mailbox?segment=requests' : destination.href),
      },
    };
  });
}

export function TabBar() {
  const styles = useStyles();
  return (
    <FixedBar>
      <View
        role="tablist"
        aria-label="Main"
        style={[styles.tabBar, { paddingBottom: useSafeAreaInsets().bottom }]}
      >
        {useDestinations().map(({ href, label, glyph, color, badgeCount, tabProps }) => (
          <Touchable key={href} {...tabProps} style={styles.tab}>
            <Icon glyph={glyph} color={color} size={24} />
            <Text variant="caption" color={color} numberOfLines={1}>
              {label}
            </Text>
            <View style={styles.tabBadge}>
              <Badge count={badgeCount} />
            </View>
          </Touchable>
        ))}
      </View>
    </FixedBar>
  );
}

export function Sidebar() {
  const styles = useStyles();
  return (
    <FixedBar>
      <View role="navigation" style={styles.sidebar}>
        <Text variant="heading" style={styles.wordmark}>
          Pen Pal Letter
        </Text>
        <View role="tablist" aria-label="Main">
          {useDestinations().map(
            ({ href, label, glyph, color, isCurrent, badgeCount, tabProps }) => (
              <Touchable
                key={href}
                {...tabProps}
                style={[styles.sidebarItem, isCurrent && styles.currentSidebarItem]}
              >
                <Icon glyph={glyph} color={color} />
                <Text
                  variant="label"
                  color={isCurrent ? 'ink' : 'pencil'}
                  style={layoutStyles.fill}
                >
                  {label}
                </Text>
                <Badge count={badgeCount} />
              </Touchable>
            ),
          )}
        </View>
      </View>
    </FixedBar>
  );
}
