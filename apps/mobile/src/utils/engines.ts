import type { EngineErrorCategory, EngineMode } from '../api/types';

const ENGINE_LABELS: Record<EngineMode, string> = {
  combined: 'Combined',
  google: 'Google',
  azure: 'Azure',
  amazon: 'Amazon',
  gemini: 'Gemini',
  qianfan: 'Qianfan',
};

const ENGINE_ERROR_MESSAGES: Partial<Record<EngineErrorCategory, string>> = {
  timeout: 'Didn’t answer in time',
  rate_limited: 'Too busy right now',
  invalid_response: 'Sent an answer that couldn’t be read',
  input_too_large: 'Can’t take a text this long',
  output_truncated: 'Stopped before the end',
  unsupported_language: 'Doesn’t support this language',
  content_blocked: 'Declined to translate this text',
  validation_failed: 'Its answer didn’t pass our checks',
};

export function getEngineLabel(engine: EngineMode): string {
  return ENGINE_LABELS[engine];
}

export function getEngineErrorMessage(category: EngineErrorCategory): string {
  return ENGINE_ERROR_MESSAGES[category] ?? 'Unavailable right now';
}
