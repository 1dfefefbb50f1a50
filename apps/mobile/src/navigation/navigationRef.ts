import {
  createNavigationContainerRef,
  getFocusedRouteNameFromRoute,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { RootStackParamList, TabParamList } from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Returns null while a screen is open above the tabs. */
export function getFocusedTab(): keyof TabParamList | null {
  const route = navigationRef.getRootState()?.routes.at(-1);
  if (route?.name !== 'Tabs') return null;
  return (getFocusedRouteNameFromRoute(route) ?? 'Translate') as keyof TabParamList;
}

/** Closes the keyboard and every screen above the tabs, and selects `tab`. */
export function openTab(tab: keyof TabParamList): void {
  Keyboard.dismiss();
  navigationRef.navigate('Tabs', { screen: tab }, { pop: true });
}
