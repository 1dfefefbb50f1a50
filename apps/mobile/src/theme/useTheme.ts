import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './colors';

export const ThemeContext = createContext(lightTheme);

/** What is behind a component. `Card` and `Sheet` set it. */
export const SurfaceContext = createContext<'page' | 'card'>('page');

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the background that sets a card or field apart from the surface behind it. */
export function useContainerColor(): string {
  const { colors } = useTheme();
  return useContext(SurfaceContext) === 'page' ? colors.card : colors.inset;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
