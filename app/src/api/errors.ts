import type { ErrorBody, ErrorDetails } from '@wallet/core/contract';
import { ERROR_STATUS, type ErrorCode, isStoredStatus } from '@wallet/core/errors';

/** The server answered, and refused. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.details = body.details ?? {};
  }
}

/** No answer that can be trusted: a timeout, a dropped connection, or a page from something in between. */
export class NoReplyError extends Error {}

export function errorFromReply(status: number, body: unknown): ApiError | NoReplyError {
  const isOurs =
    typeof body === 'object' && body !== null && 'code' in body && String(body.code) in ERROR_STATUS;
  return isOurs ? new ApiError(status, body as ErrorBody) : new NoReplyError(`Unexpected reply ${status}`);
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server stored this refusal under the write's key, so that another try needs a new one. */
export function isFinalRefusal(error: unknown): boolean {
  return error instanceof ApiError && isStoredStatus(error.status);
}
