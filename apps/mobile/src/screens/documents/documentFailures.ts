import { planLimits } from '../../api/generated/catalog';
import type { DocumentJob, Plan, Schemas } from '../../api/types';
import { formatCount } from '../../utils/formatting';

export interface FailureDescription {
  title: string;
  advice: string;
  /** The step that is most likely to help. */
  remedy: 'retry' | 'upgrade' | 'chooseFile';
}

type PlanIndependentCode = Exclude<Schemas['DocumentErrorCode'], 'page_limit' | 'character_limit'>;

const SPLIT_ADVICE = 'Split it into smaller files and upload each one.';

const DESCRIPTIONS: Record<PlanIndependentCode, FailureDescription> = {
  unsupported_type: {
    title: 'Not a PDF or Word file',
    advice: 'Save it as a PDF or as a Word (.docx) file, then upload that copy.',
    remedy: 'chooseFile',
  },
  legacy_word_format: {
    title: 'This is an old Word file',
    advice: 'Open it in Word, save it as .docx, then upload that copy.',
    remedy: 'chooseFile',
  },
  password_protected: {
    title: 'This file has a password',
    advice: 'Save a copy without the password, then upload that copy.',
    remedy: 'chooseFile',
  },
  damaged_file: {
    title: 'This file is damaged',
    advice: 'Download or save it again, then upload the new copy.',
    remedy: 'chooseFile',
  },
  empty_file: {
    title: 'This file is empty',
    advice: 'Check that it has finished downloading, or choose another file.',
    remedy: 'chooseFile',
  },
  no_text: {
    title: 'No readable text found',
    advice:
      'Tutti can’t read text in scans or pictures. Scan it again with text recognition (OCR) on, or upload the original.',
    remedy: 'chooseFile',
  },
  embedded_content: {
    title: 'Part of this file can’t be read',
    advice: 'Open it in Word, save it again as .docx, then upload that copy.',
    remedy: 'chooseFile',
  },
  complexity_limit: {
    title: 'This file is too complex',
    advice: SPLIT_ADVICE,
    remedy: 'chooseFile',
  },
  vertical_text: {
    title: 'Vertical text isn’t supported',
    advice: 'Upload a copy with horizontal text, or the Word original.',
    remedy: 'chooseFile',
  },
  missing_font: {
    title: 'No font for one of the languages',
    advice: 'Tutti can’t make a PDF in that script yet. Upload the document as a Word file.',
    remedy: 'chooseFile',
  },
  unsupported_language: {
    title: 'One of the languages isn’t available',
    advice: 'No engine on your plan translates it. Upload the file again with other languages.',
    remedy: 'chooseFile',
  },
  engines_unavailable: {
    title: 'No engine answered',
    advice: 'Your file is fine. Try again in a moment.',
    remedy: 'retry',
  },
  storage_unavailable: {
    title: 'Files are unavailable right now',
    advice: 'Your file is fine. Try again in a moment.',
    remedy: 'retry',
  },
  time_limit: {
    title: 'This took too long',
    advice: 'Try again, or split the document into smaller files.',
    remedy: 'retry',
  },
  internal_error: {
    title: 'Something went wrong on our side',
    advice: 'Try again in a moment.',
    remedy: 'retry',
  },
};

function describePageLimit(pageCount: number, plan: Plan): FailureDescription {
  const title = 'Over the page limit';
  const length = `This document has ${formatCount(pageCount, 'page')}`;
  const limit = planLimits[plan].pagesPerDocument;
  const premiumLimit = planLimits.premium.pagesPerDocument;
  if (pageCount <= limit) {
    return { title, advice: `${length}, which your plan now covers.`, remedy: 'retry' };
  }
  const reason = `${length}, and your plan takes up to ${limit}.`;
  return pageCount <= premiumLimit
    ? { title, advice: `${reason} Premium takes up to ${premiumLimit}.`, remedy: 'upgrade' }
    : { title, advice: `${reason} ${SPLIT_ADVICE}`, remedy: 'chooseFile' };
}

function describeCharacterLimit(plan: Plan): FailureDescription {
  const title = 'Too much text for one document';
  return plan === 'free'
    ? { title, advice: 'Split it into smaller files, or get more with Premium.', remedy: 'upgrade' }
    : { title, advice: SPLIT_ADVICE, remedy: 'chooseFile' };
}

export function hasDescription(errorCode: string): errorCode is PlanIndependentCode {
  return errorCode in DESCRIPTIONS;
}

export function describeErrorCode(errorCode: PlanIndependentCode): FailureDescription {
  return DESCRIPTIONS[errorCode];
}

export function describeFailure(document: DocumentJob, plan: Plan): FailureDescription {
  const { errorCode, error, pageCount } = document;
  if (errorCode === 'page_limit') return describePageLimit(pageCount, plan);
  if (errorCode === 'character_limit') return describeCharacterLimit(plan);
  if (errorCode && hasDescription(errorCode)) return DESCRIPTIONS[errorCode];
  // The server's own wording covers a code that is newer than this app version.
  return { title: 'This couldn’t be translated', advice: error ?? '', remedy: 'retry' };
}
