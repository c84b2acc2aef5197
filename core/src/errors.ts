/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  VALIDATION: 400,
  IDEMPOTENCY_KEY_REQUIRED: 400,
  UNAUTHORIZED: 401,
  CODE_INVALID: 401,
  NOT_ELIGIBLE: 403,
  NOT_ENROLLED: 403,
  P2P_BLOCKED: 403,
  WALLET_HELD: 403,
  WALLET_CLOSED: 403,
  NOT_FOUND: 404,
  RECIPIENT_NOT_FOUND: 404,
  QUOTE_EXPIRED: 409,
  QUOTE_USED: 409,
  BALANCE_NOT_ZERO: 409,
  PAYMENTS_PENDING: 409,
  REQUEST_CLOSED: 409,
  DUPLICATE_PAYMENT: 409,
  DUPLICATE_PAYEE: 409,
  DUPLICATE_RUN: 409,
  REVIEW_OUTDATED: 409,
  NOT_CANCELLABLE: 409,
  DISCARDED: 409,
  PHONE_TAKEN: 409,
  NAME_TAKEN: 409,
  DUPLICATE_PLAN: 409,
  PLAN_ENDED: 409,
  CASE_OPEN: 409,
  CARD_CLOSED: 409,
  BILLER_GONE: 409,
  TOO_LARGE: 413,
  LIMIT: 422,
  INSUFFICIENT_FUNDS: 422,
  ACCOUNT_NUMBER_INVALID: 422,
  FILE_UNREADABLE: 422,
  FILE_HAS_PROBLEMS: 422,
  IDEMPOTENCY_MISMATCH: 422,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  RATES_UNAVAILABLE: 503,
  UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** What `details.reason` can say. All but `self` belong to `LIMIT`; `self` belongs to `VALIDATION`. */
export const ERROR_REASONS = [
  'minimum',
  'maximum',
  'creditsNothing',
  'fullAmountOnly',
  'dailyCap',
  'subAccounts',
  'payees',
  'openRequests',
  'plans',
  'openCases',
  'tooOld',
  'cardReplacements',
  'self',
] as const;

/**
 * Whether a reply to a write is final and stored under its key. After any other status the same key may be
 * sent again.
 */
export function isStoredStatus(status: number): boolean {
  return status < 500 && ![400, 401, 429].includes(status);
}
