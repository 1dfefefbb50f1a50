import { create } from 'zustand';

export interface SingleLanguageRequest {
  title?: string;
  selectedCode: string | null;
  /** Whether the list starts with "Detect language". Defaults to true. */
  offersDetection?: boolean;
  onSelect: (code: string) => void;
}

export interface MultipleLanguagesRequest {
  title?: string;
  selectedCodes: readonly string[];
  /** Defaults to the plan's limit, past which the Paywall opens. */
  maxCount?: number;
  onSelect: (codes: string[]) => void;
}

/** The Language Picker's arguments. Route params must be serializable, so they can't hold callbacks. */
export const useLanguagePickerStore = create<{
  request: SingleLanguageRequest | MultipleLanguagesRequest | null;
}>()(() => ({ request: null }));
