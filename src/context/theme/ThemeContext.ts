import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from '../../utils/colors';
import { MAX_FONT_SCALE, TABLET_MIN_WIDTH } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}

/** Returns a hook that gives the style sheet for the current color scheme. Each sheet is built once. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useContext(ColorSchemeContext);
    return (sheets[scheme] ??= StyleSheet.create(buildStyles(COLORS[scheme])));
  };
}

/** Returns the multiple by which text is enlarged, from 1 to `MAX_FONT_SCALE`. Scale a minimum width by it. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
