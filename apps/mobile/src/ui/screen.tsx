import { router, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { KeyboardFooter, KeyboardScrollView } from './keyboard';
import { Column, Row } from './layout';
import { FixedBar, fixedBarMaxFontScale, Heading, Text } from './text';
import { createStyles, layoutStyles, space } from './theme';

/** True above a tab bar, which already keeps content clear of the home indicator. */
export const HasTabBarContext = createContext(false);

/** Actions move to a second line before they squeeze the title below this. */
const minTitleWidth = 104;

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.desk },
  header: { minHeight: 64, paddingVertical: space.sm },

  // Keeps a right-to-left name beside the Back button.
  title: { textAlign: 'left' },
  largeHeader: { paddingTop: space.lg },
  backButton: { marginLeft: -space.md },
  body: { gap: space.xl, paddingTop: space.md, paddingBottom: space.xxl },
  footer: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.desk,
  },
}));

/** Goes back, or to `fallbackHref` if the screen was opened by its URL. */
export function goBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Holds a ScreenHeader, then a ScreenBody or a list, then an optional ScreenFooter. */
export function Screen({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useContext(HasTabBarContext) ? 0 : bottom;
  return <View style={[useStyles().screen, { paddingBottom }]}>{children}</View>;
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a Back button and a smaller title. See `goBack`. */
  backHref?: Href;
  isCompact?: boolean;
  isFullWidth?: boolean;
  /** Actions, shown at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  backHref,
  isCompact = backHref !== undefined,
  isFullWidth,
  children,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, fixedBarMaxFontScale);
  return (
    <FixedBar>
      <Row
        isWrapping
        gap="xs"
        style={[
          layoutStyles.content,
          styles.header,
          !isCompact && styles.largeHeader,
          isFullWidth && { maxWidth: '100%' },
        ]}
      >
        {backHref !== undefined && (
          <View style={styles.backButton}>
            <IconButton label="Back" glyph={ArrowLeft} onPress={() => goBack(backHref)} />
          </View>
        )}
        <View style={{ flex: 1, minWidth: minTitleWidth * fontScale }}>
          <Heading
            level={1}
            variant={isCompact ? 'heading' : 'title'}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Heading>
          {subtitle !== undefined && (
            <Text variant="postmark" color="pencil" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </Row>
    </FixedBar>
  );
}

export function ScreenBody({ children }: { children: ReactNode }) {
  return (
    <KeyboardScrollView
      style={layoutStyles.fill}
      contentContainerStyle={[layoutStyles.content, useStyles().body]}
    >
      {children}
    </KeyboardScrollView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  return (
    <FixedBar>
      <KeyboardFooter>
        <View style={useStyles().footer}>
          <Column gap="sm" style={layoutStyles.content}>
            {children}
          </Column>
        </View>
      </KeyboardFooter>
    </FixedBar>
  );
}
