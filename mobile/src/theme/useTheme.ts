import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { THEMES, type Theme, type ThemeColors } from './themes';

export const ThemeContext = createContext<Theme>(THEMES.slate);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the StyleSheet for the current theme, created once per theme. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(defineStyles: (colors: ThemeColors) => Styles): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles =
      stylesByTheme.get(theme) ?? (StyleSheet.create(defineStyles(theme.colors)) as Styles);
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
