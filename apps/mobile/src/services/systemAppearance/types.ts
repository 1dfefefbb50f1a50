export type Appearance = 'system' | 'light' | 'dark';

/** Sets the colour scheme of what the system draws: the keyboard, menus and the share sheet. */
export interface SystemAppearance {
  setAppearance(appearance: Appearance): void;
}
