import { create } from 'zustand';

import { inputLimits } from '../api/generated/catalog';
import type { GlossaryTerm } from '../api/types';
import { createId } from '../utils/ids';
import {
  deleteLocalRecord,
  listLocalRecords,
  saveLocalRecord,
  type UndoDeletion,
} from './localRecords';

export type GlossaryEntry = GlossaryTerm & { id: string };

interface GlossaryState {
  /** Sorted by term. */
  terms: GlossaryEntry[];
  /** Creates a term, or replaces the one with `termId`. */
  saveTerm: (term: GlossaryTerm, termId?: string) => Promise<void>;
  deleteTerm: (termId: string) => Promise<UndoDeletion>;
  /** Returns the terms that may occur in `text`. Exact matching is the server's. */
  findTermsInText: (text: string) => GlossaryTerm[];
}

function normalizeForMatching(text: string): string {
  // Upper case has no context rules, unlike lower case with its final sigma.
  return text.normalize('NFC').toUpperCase().replace(/\s+/g, ' ').replaceAll('’', "'");
}

export const useGlossaryStore = create<GlossaryState>()((_set, get) => ({
  terms: [],
  saveTerm: (term, termId = createId()) => saveLocalRecord('glossary_term', termId, term),
  deleteTerm: (termId) => deleteLocalRecord('glossary_term', termId),

  findTermsInText(text) {
    const normalizedText = normalizeForMatching(text);
    return get()
      .terms.filter(({ term }) => normalizedText.includes(normalizeForMatching(term)))
      .slice(0, inputLimits.maxGlossaryTermCount)
      .map(({ term, translations }) => ({ term, translations }));
  },
}));

export async function loadGlossary(): Promise<void> {
  const terms = await listLocalRecords('glossary_term');
  const collator = new Intl.Collator();
  terms.sort((first, second) => collator.compare(first.term, second.term));
  useGlossaryStore.setState({ terms });
}
