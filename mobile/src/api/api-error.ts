import type { ApiErrorCode } from '@journal/core';

/** Why a call got no usable answer: no network, no server in time, or a reply that is not this API's. */
export type ConnectionCode = 'offline' | 'unreachable' | 'bad_reply';

export interface ApiErrorDetails {
  /** Set only where the server answered with its error envelope. */
  status?: number;
  field?: string;
  epoch?: string;
  retryAfterMs?: number;
}

/** Every failure of a call. Its message is the code alone, so it is safe to report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    /** A newer server may send a code that is not listed. */
    readonly code: ConnectionCode | ApiErrorCode | (string & {}),
    readonly details: ApiErrorDetails = {},
  ) {
    super(code);
  }
}

export function hasCode(error: unknown, ...codes: (ConnectionCode | ApiErrorCode)[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** Whether the server was out of reach, as opposed to refusing. */
export function isConnectionError(error: unknown): boolean {
  return hasCode(error, 'offline', 'unreachable', 'bad_reply');
}
