import { Appearance, StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { create } from 'zustand';

const dayColors = {
  desk: '#EDE6D8',
  paper: '#FBF8F1',
  ink: '#1F2A3C',
  pencil: '#5F594F',
  wax: '#9A2F28',
  airmail: '#2C5680',
  moss: '#47603F',
  /** Dividers. */
  rule: '#D9CFBB',
  /** Borders of controls, at 3:1 against desk and paper. */
  outline: '#857C6C',
  highlight: '#F4DC8A',
  cork: '#E4D1AD',
  wood: '#A9824F',
  scrim: 'rgba(31, 26, 18, 0.5)',
};

export type Colors = typeof dayColors;

const nightColors: Colors = {
  desk: '#16181D',
  paper: '#24272E',
  ink: '#ECE5D6',
  pencil: '#B3AC9E',
  wax: '#E59A8C',
  airmail: '#9DBFE3',
  moss: '#A9C49E',
  rule: '#383C45',
  outline: '#7C808A',
  highlight: '#5C4D1C',
  cork: '#1E1913',
  wood: '#54422B',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const fonts = {
  letter: 'Literata_400Regular',
  letterItalic: 'Literata_400Regular_Italic',
  heading: 'Fraunces_600SemiBold',
  control: 'SourceSans3_400Regular',
  controlBold: 'SourceSans3_600SemiBold',
  postmark: 'CourierPrime_400Regular',
};

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 38, lineHeight: 44, letterSpacing: -0.6 },
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 26 },
  letter: { fontFamily: fonts.letter, fontSize: 18, lineHeight: 29 },
  prose: { fontFamily: fonts.letter, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: fonts.control, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.controlBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.control, fontSize: 14, lineHeight: 20 },
  postmark: {
    fontFamily: fonts.postmark,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { paper: 3, control: 6, sheet: 16 };
export const paperShadow = '0 1px 2px rgba(46, 35, 16, 0.14), 0 5px 14px rgba(46, 35, 16, 0.08)';
export const minTargetSize = 44;
export const maxContentWidth = 720;

const wideLayoutWidth = 900;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= wideLayoutWidth;
}

// Read once and then only from events: Chromium drops a change event if the scheme is read first.
const useIsNight = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsNight.setState(colorScheme === 'dark'));

export function useColors(): Colors {
  return useIsNight() ? nightColors : dayColors;
}

/** Returns a hook that gives the day or night version of a style sheet. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const dayStyles = StyleSheet.create(buildStyles(dayColors));
  const nightStyles = StyleSheet.create(buildStyles(nightColors));
  return function useStyles() {
    return useIsNight() ? nightStyles : dayStyles;
  };
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The centred, padded column that holds a screen's content. */
  content: {
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
});
