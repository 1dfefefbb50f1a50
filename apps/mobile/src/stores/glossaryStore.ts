import { create } from 'zustand';

import { inputLimits } from '../api/generated/catalog';
import type { GlossaryTerm } from '../api/types';
import { findCandidateTerms, foldForMatching, type FoldedTerm } from '../utils/glossaryMatching';
import { createId } from '../utils/ids';
import {
  deleteLocalRecord,
  listLocalRecords,
  saveLocalRecord,
  type UndoDeletion,
} from './localRecords';

export type GlossaryEntry = FoldedTerm & { id: string };

interface GlossaryState {
  /** Sorted by term. */
  terms: GlossaryEntry[];
  /** Creates a term, or replaces the one with `termId`. */
  saveTerm: (term: GlossaryTerm, termId?: string) => Promise<void>;
  deleteTerm: (termId: string) => Promise<UndoDeletion>;
  /** Returns the terms to send with a job for `text`. */
  findTermsInText: (text: string) => GlossaryTerm[];
}

export const useGlossaryStore = create<GlossaryState>()((_set, get) => ({
  terms: [],
  saveTerm: (term, termId = createId()) => saveLocalRecord('glossary_term', termId, term),
  deleteTerm: (termId) => deleteLocalRecord('glossary_term', termId),

  findTermsInText: (text) =>
    findCandidateTerms(get().terms, text).slice(0, inputLimits.maxGlossaryTermCount),
}));

export async function loadGlossary(): Promise<void> {
  const records = await listLocalRecords('glossary_term');
  const terms = records.map((record) => ({ ...record, foldedTerm: foldForMatching(record.term) }));
  const collator = new Intl.Collator();
  terms.sort((first, second) => collator.compare(first.term, second.term));
  useGlossaryStore.setState({ terms });
}
