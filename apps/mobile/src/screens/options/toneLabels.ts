import type { Tone } from '../../api/types';

export const TONE_LABELS: Record<Tone, string> = {
  automatic: 'Automatic',
  formal: 'Formal',
  informal: 'Informal',
};
