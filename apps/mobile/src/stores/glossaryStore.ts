import { create } from 'zustand';

import { inputLimits } from '../api/generated/catalog';
import type { GlossaryTerm } from '../api/types';
import { createId } from '../utils/ids';
import { foldForSearch } from '../utils/searchFolding';
import {
  deleteLocalRecord,
  listLocalRecords,
  saveLocalRecord,
  type UndoDeletion,
} from './localRecords';

export interface GlossaryEntry extends GlossaryTerm {
  id: string;
  /** `term` without case and accents. */
  foldedTerm: string;
}

interface GlossaryState {
  /** Sorted by term. */
  terms: GlossaryEntry[];
  /** Creates a term, or replaces the one with `termId`. */
  saveTerm: (term: GlossaryTerm, termId?: string) => Promise<void>;
  deleteTerm: (termId: string) => Promise<UndoDeletion>;
  /** Returns the terms that may occur in `text`. Exact matching is the server's. */
  findTermsInText: (text: string) => GlossaryTerm[];
}

function foldForMatching(text: string): string {
  return foldForSearch(text).replace(/\s+/g, ' ');
}

export const useGlossaryStore = create<GlossaryState>()((_set, get) => ({
  terms: [],
  saveTerm: (term, termId = createId()) => saveLocalRecord('glossary_term', termId, term),
  deleteTerm: (termId) => deleteLocalRecord('glossary_term', termId),

  findTermsInText(text) {
    const foldedText = foldForMatching(text);
    return get()
      .terms.filter(({ foldedTerm }) => foldedText.includes(foldedTerm))
      .slice(0, inputLimits.maxGlossaryTermCount)
      .map(({ term, translations }) => ({ term, translations }));
  },
}));

export async function loadGlossary(): Promise<void> {
  const records = await listLocalRecords('glossary_term');
  const terms = records.map((record) => ({ ...record, foldedTerm: foldForMatching(record.term) }));
  const collator = new Intl.Collator();
  terms.sort((first, second) => collator.compare(first.term, second.term));
  useGlossaryStore.setState({ terms });
}
