import { Appearance } from 'react-native';

import type { SystemAppearance } from './types';

export const deviceSystemAppearance: SystemAppearance = {
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
