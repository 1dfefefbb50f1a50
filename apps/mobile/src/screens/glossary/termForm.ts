import { inputLimits } from '../../api/generated/catalog';
import type { GlossaryTerm } from '../../api/types';
import { countCharacters } from '../../utils/characters';
import { formatCount } from '../../utils/formatting';

interface TermForm extends GlossaryTerm {
  /** Typed translations stay in the form while this is true, in case the user switches back. */
  isKeptAsIs: boolean;
}

export interface TermErrors {
  term?: string;
  languages?: string;
  translations?: Record<string, string | undefined>;
}

export function createTermForm({ term = '', translations = {} }: Partial<GlossaryTerm>): TermForm {
  return { term, translations, isKeptAsIs: Object.keys(translations).length === 0 };
}

export function convertToTerm({ term, translations, isKeptAsIs }: TermForm): GlossaryTerm {
  const entries = isKeptAsIs ? [] : Object.entries(translations);
  return {
    term: term.trim(),
    translations: Object.fromEntries(entries.map(([code, text]) => [code, text.trim()])),
  };
}

function validateText(text: string, emptyMessage: string): string | undefined {
  if (text === '') return emptyMessage;
  const maxLength = inputLimits.maxGlossaryTermLength;
  return countCharacters(text) > maxLength ? `Use ${maxLength} characters or fewer.` : undefined;
}

function validateTerm(term: string, otherTerms: GlossaryTerm[]): string | undefined {
  if (otherTerms.length >= inputLimits.maxGlossaryTermCount) {
    const limit = formatCount(inputLimits.maxGlossaryTermCount, 'term');
    return `A glossary holds up to ${limit}. Delete one to make room.`;
  }
  if (otherTerms.some((other) => other.term.toLowerCase() === term.toLowerCase())) {
    return 'This term is already in your glossary.';
  }
  return validateText(term, 'Enter a word or phrase.');
}

/** Returns null for a valid form. */
export function validateTermForm(form: TermForm, otherTerms: GlossaryTerm[]): TermErrors | null {
  const { term, translations } = convertToTerm(form);
  const errors: TermErrors = {};

  const termError = validateTerm(term, otherTerms);
  if (termError) errors.term = termError;
  if (!form.isKeptAsIs && Object.keys(translations).length === 0) {
    errors.languages = 'Add at least one language.';
  }
  for (const [code, text] of Object.entries(translations)) {
    const error = validateText(text, 'Enter a translation, or remove this language.');
    if (error) errors.translations = { ...errors.translations, [code]: error };
  }
  return Object.keys(errors).length > 0 ? errors : null;
}
