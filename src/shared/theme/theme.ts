import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {memoizeByObject} from '../../services/memoize';
import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from './palette';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Applied to font sizes by the app, on top of the phone's own font scale. */
  fontMultiplier: number;
  /** The scale that the user sees: the app's and the phone's together. */
  textScale: number;
  /** True when text is so large for the screen that side-by-side layouts must stack. */
  isStacked: boolean;
  /** True when a row has little width for its text, so that what stands beside the text shrinks. */
  isNarrow: boolean;
  /** True when a screen has little height for its text, so that illustrations shrink. */
  isShort: boolean;
  /** About the longest word, in characters, that fits on a line of a list row. */
  maxWordLength: number;
}

// These sizes are in units of unscaled text: the window's size divided by `textScale`.
const MIN_TWO_COLUMN_WIDTH = 300;
const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;
/** What the margins, icon and chevron of a list row take from its text. */
const ROW_DECORATION_WIDTH = 170;
const AVERAGE_CHARACTER_WIDTH = 9;

interface ThemeInputs {
  isDark: boolean;
  minTextScale: number;
  systemFontScale: number;
  windowWidth: number;
  windowHeight: number;
}

export function createTheme({
  isDark,
  minTextScale,
  systemFontScale,
  windowWidth,
  windowHeight,
}: ThemeInputs): Theme {
  const fontMultiplier = Math.max(1, minTextScale / systemFontScale);
  const textScale = fontMultiplier * systemFontScale;
  const width = windowWidth / textScale;
  const isStacked = width < MIN_TWO_COLUMN_WIDTH;
  return {
    isDark,
    colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
    fontMultiplier,
    textScale,
    isStacked,
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: isStacked || windowHeight / textScale < MIN_REGULAR_HEIGHT,
    maxWordLength: (width - ROW_DECORATION_WIDTH) / AVERAGE_CHARACTER_WIDTH,
  };
}

export const DEFAULT_THEME_INPUTS: ThemeInputs = {
  isDark: false,
  minTextScale: 1,
  systemFontScale: 1,
  windowWidth: Infinity,
  windowHeight: Infinity,
};

export const ThemeContext = createContext(createTheme(DEFAULT_THEME_INPUTS));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that builds the style sheet once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByObject((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
