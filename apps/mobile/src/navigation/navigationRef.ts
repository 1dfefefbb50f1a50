import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList, TabParamList } from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Closes every screen above the tabs, and selects `tab`. */
export function openTab(tab: keyof TabParamList): void {
  navigationRef.navigate('Tabs', { screen: tab }, { pop: true });
}
