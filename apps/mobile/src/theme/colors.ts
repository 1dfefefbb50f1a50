export type HueName =
  'blue' | 'red' | 'green' | 'orange' | 'purple' | 'teal' | 'pink' | 'indigo' | 'grey';

/** A text colour, and the translucent background on which it meets WCAG AA. */
export interface Hue {
  text: string;
  tint: string;
}

const lightColors = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  /** A field or group inside a card or sheet. */
  inset: '#F2F2F7',
  fill: '#E5E5EA',
  separator: '#D8D8DC',
  text: '#000000',
  secondaryText: '#636366',
  /** Disabled icons and unselected controls. Not for text. */
  outline: '#8A8A8E',
  accent: '#005ECC',
  accentFill: '#0071E3',
  danger: '#C4160C',
  dangerFill: '#D92D20',
  /** Text and icons on `accentFill` and `dangerFill`. */
  onFill: '#FFFFFF',
  success: '#1B7233',
  warning: '#9A4F00',
  star: '#DB7800',
  highlight: '#FF95003D',
  pressed: '#7878801F',
  backdrop: '#00000066',
  /** Toasts and tooltips. */
  overlay: '#2C2C2E',
  onOverlay: '#FFFFFF',
  overlayAccent: '#7DBBFF',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  hues: Record<HueName, Hue>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  hues: {
    blue: { text: lightColors.accent, tint: '#007AFF21' },
    red: { text: lightColors.danger, tint: '#FF3B301F' },
    green: { text: lightColors.success, tint: '#34C75924' },
    orange: { text: lightColors.warning, tint: '#FF950024' },
    purple: { text: '#8638B0', tint: '#AF52DE21' },
    teal: { text: '#00697A', tint: '#00B4D124' },
    pink: { text: '#B3175A', tint: '#FF2D871F' },
    indigo: { text: '#4B48C8', tint: '#5856D621' },
    grey: { text: lightColors.secondaryText, tint: '#78788021' },
  },
};

const darkColors: Theme['colors'] = {
  page: '#000000',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  fill: '#2C2C2E',
  separator: '#38383A',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  outline: '#6E6E73',
  accent: '#409CFF',
  accentFill: '#0071E3',
  danger: '#FF6961',
  dangerFill: '#D92D20',
  onFill: '#FFFFFF',
  success: '#30D158',
  warning: '#FF9F0A',
  star: '#FF9F0A',
  highlight: '#FF9F0A42',
  pressed: '#78788038',
  backdrop: '#00000099',
  overlay: '#3A3A3C',
  onOverlay: '#FFFFFF',
  overlayAccent: '#7DBBFF',
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  hues: {
    blue: { text: '#61ADFF', tint: '#0A84FF2E' },
    red: { text: '#FF827B', tint: '#FF453A2E' },
    green: { text: darkColors.success, tint: '#30D15829' },
    orange: { text: darkColors.warning, tint: '#FF9F0A2B' },
    purple: { text: '#D38BFF', tint: '#BF5AF233' },
    teal: { text: '#5AC8E0', tint: '#40C8E029' },
    pink: { text: '#FF7AA8', tint: '#FF377F30' },
    indigo: { text: '#A5A3FF', tint: '#5E5CE63D' },
    grey: { text: '#AEAEB2', tint: '#7878802E' },
  },
};
