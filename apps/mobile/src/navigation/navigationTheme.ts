import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { typography, type Theme } from '../theme';

export function getNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.separator,
      notification: colors.dangerFill,
    },
  };
}

export function getStackOptions({ colors }: Theme): NativeStackNavigationOptions {
  const { fontSize, fontWeight } = typography.header;
  return {
    headerStyle: { backgroundColor: colors.page },
    headerShadowVisible: false,
    headerTintColor: colors.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize, fontWeight, color: colors.text },
    headerBackButtonDisplayMode: 'minimal',
    headerBackTitle: 'Back',
  };
}
