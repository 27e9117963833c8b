/** A response from the API itself, with its `{code, message}` error body. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    /** The record that was refused, where one request holds several. */
    readonly recordId?: string,
    /** Whether the deletion of the account is what ended the session. */
    readonly isAccountDeleted = false,
    /** How long a rate limit lasts, where the server knows. */
    readonly retryAfterSeconds?: number,
  ) {
    // The API's message can hold names and amounts, which must stay out of crash reports.
    super(`The API returned status=${status} code=${code}`);
  }
}

/**
 * No response came from the API: a network error, a timeout, a proxy or a captive portal.
 * The request may or may not have taken effect.
 */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
