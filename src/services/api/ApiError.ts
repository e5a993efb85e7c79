import type { ErrorResponse } from './types';

/** `network` also covers a response that did not come from the API, such as a captive portal's. */
type ApiErrorKind = 'network' | 'timeout' | 'http';

/** Holds neither the request nor its headers, so logging it exposes no text or token. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string | null;
  readonly details: unknown;

  constructor(kind: ApiErrorKind, status?: number, body?: ErrorResponse) {
    super(`API request failed: kind=${kind}, status=${status ?? 'none'}.`);
    this.kind = kind;
    this.status = status ?? null;
    this.code = body?.code ?? null;
    this.details = body?.details;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
