import { ApiError, type ApiErrorCode } from '../api/errors';
import type { LimitName, PlanLimits } from '../api/types';
import { formatFileSize, formatNumber } from './formatting';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  offline: 'Can’t reach Tutti. Check your connection and try again.',
  timeout: 'Tutti took too long to answer. Try again.',
  cancelled: 'That was interrupted before it finished. Try again.',
  invalid_request: 'Tutti couldn’t accept that. Check it and try again.',
  link_invalid: 'That link has been used or isn’t valid. Ask for a new one.',
  link_expired: 'That link has expired. Ask for a new one.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  account_deleted: 'This account has been deleted.',
  limit_exceeded: 'That’s over your plan’s limit.',
  purchase_rejected: 'We couldn’t confirm that purchase. Try Restore purchases.',
  purchase_in_use: 'That subscription belongs to another Tutti account.',
  not_found: 'That’s no longer there. It may have been deleted.',
  conflict: 'That has changed in the meantime. Try again.',
  request_too_large: 'That’s too large to send. Try something smaller.',
  unsupported_type: 'Choose a PDF or Word (.docx) file.',
  legacy_word_format: 'This is an old Word file. Save it as .docx and try again.',
  password_protected: 'This file has a password. Remove it and try again.',
  damaged_file: 'This file is damaged. Save a new copy and try again.',
  empty_file: 'This file is empty. Choose another one.',
  engine_not_configured: 'That engine isn’t available. Choose another one.',
  rate_limited: 'Too many tries in a short time. Wait a little and try again.',
  daily_cap_reached: 'This network has used today’s free allowance. Try again tomorrow.',
  engines_unavailable: 'No engine answered. Try again in a moment.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  storage_unavailable: 'Files are unavailable right now. Try again in a moment.',
  service_unavailable: 'Tutti is unavailable right now. Try again in a moment.',
  overloaded: 'Tutti is very busy. Try again in a moment.',
};

/** Returns the text that a user sees for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && ERROR_MESSAGES[error.code]) || GENERIC_MESSAGE;
}

export function getLimitMessage(
  limitName: LimitName | 'pages_per_document',
  limits: PlanLimits,
): string {
  switch (limitName) {
    case 'targets_per_job':
      return `Your plan translates into ${limits.targetsPerJob} languages at once.`;
    case 'characters_per_job':
      return `Your plan translates ${formatNumber(limits.charactersPerJob)} characters at once.`;
    case 'characters_per_month':
      return `That’s more than is left of this month’s ${formatNumber(limits.charactersPerMonth)} characters.`;
    case 'documents_per_month':
      return `You’ve used this month’s ${limits.documentsPerMonth} documents.`;
    case 'document_size':
      return `Your plan takes files up to ${formatFileSize(limits.documentSizeBytes)}.`;
    case 'pages_per_document':
      return `Your plan takes documents up to ${limits.pagesPerDocument} pages.`;
    case 'engines':
      return 'That engine is part of Premium.';
  }
}
