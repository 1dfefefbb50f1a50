import type { SystemAppearance } from '../../src/services/systemAppearance/types';

export const browserSystemAppearance: SystemAppearance = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
};
