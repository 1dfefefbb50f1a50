export * from './colors';
export * from './languageHues';
export * from './scales';
export * from './useTheme';
