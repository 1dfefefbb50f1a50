import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { getServices } from '../services/registry';
import { useSettingsStore } from '../stores/settingsStore';
import { darkTheme, lightTheme, ThemeContext } from '../theme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useSettingsStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => getServices().systemAppearance.setAppearance(appearance), [appearance]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
