import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, tile: 8, field: 10, card: 12, sheet: 20, round: 999 } as const;

export const iconSize = { badge: 12, chip: 15, row: 20, header: 22, tab: 24 } as const;

export const MIN_TOUCH_SIZE = 44;

export const ANIMATION_DURATION_MS = 220;

export const typography = {
  largeTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  translation: { fontSize: 22, lineHeight: 30, fontWeight: '500' },
  longTranslation: { fontSize: 17, lineHeight: 24 },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
