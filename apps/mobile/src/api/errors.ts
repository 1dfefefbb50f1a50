import { AxiosError, isCancel, type AxiosResponse } from 'axios';

import type { ErrorBody, ErrorCode, LimitName } from './types';

export type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

interface ApiErrorDetails {
  status?: number | null;
  limitName?: LimitName | null;
  retryAfterSeconds?: number | null;
}

/** A failed request. It holds neither the request nor its headers, so it is safe to report. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly limitName: LimitName | null;
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(`API request failed: code=${code}, status=${details.status ?? null}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status ?? null;
    this.limitName = details.limitName ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }

  /** After any other failure, the server may have carried out the request. */
  get isRefusal(): boolean {
    return this.status !== null && this.status < 500;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

function convertErrorResponse(response: AxiosResponse<Partial<ErrorBody> | null>): ApiError {
  const { status, data, headers } = response;
  // A reverse proxy answers without an ErrorBody.
  const proxyCode = status === 413 ? 'request_too_large' : 'service_unavailable';
  return new ApiError(data?.code ?? proxyCode, {
    status,
    limitName: data?.limitName,
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
}

export function convertToApiError(error: AxiosError<Partial<ErrorBody> | null>): ApiError {
  const { response, code } = error;
  if (response) return convertErrorResponse(response);
  if (isCancel(error)) return new ApiError('cancelled');
  return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
}
