import type { ErrorBody, ErrorDetails } from '@wallet/core/contract';
import { ERROR_STATUS, type ErrorCode } from '@wallet/core/errors';

const STANDARD_MESSAGES: Record<ErrorCode, string> = {
  VALIDATION: 'The request is not valid.',
  IDEMPOTENCY_KEY_REQUIRED: 'This call needs an Idempotency-Key header.',
  UNAUTHORIZED: 'Sign in again.',
  CODE_INVALID: 'That code is wrong or has expired.',
  NOT_ELIGIBLE: 'Not eligible: your employer is not enrolled',
  NOT_ENROLLED: 'Enroll with your employer first.',
  P2P_BLOCKED: 'Transfers to other users are not available where you live.',
  NOT_FOUND: 'Not found.',
  RECIPIENT_NOT_FOUND: 'Nobody has a wallet with those details.',
  QUOTE_EXPIRED: 'The quote has expired. Refresh it to go on.',
  QUOTE_USED: 'The quote has already been used.',
  BALANCE_NOT_ZERO: 'Move funds out first',
  PAYMENTS_PENDING: 'A payment from this account is still pending.',
  REQUEST_CLOSED: 'The request is no longer open.',
  DUPLICATE_PAYMENT: 'You paid the same amount to this account in the last 24 hours.',
  WALLET_HELD: 'Payments from your wallet are on hold. Contact us to learn why.',
  WALLET_CLOSED: 'This wallet is closed.',
  NAME_TAKEN: 'Another of your accounts has this name.',
  DUPLICATE_PLAN: 'This payee already has autopay.',
  PLAN_ENDED: 'This plan has ended.',
  CASE_OPEN: 'You already have an open case about this.',
  DUPLICATE_PAYEE: 'Another of your payees has this account number.',
  DUPLICATE_RUN: 'This payroll has already been posted.',
  REVIEW_OUTDATED: 'The roster has changed since the review. Review the file again.',
  NOT_CANCELLABLE: 'The payment can no longer be cancelled.',
  DISCARDED: 'This request was discarded before it was made.',
  PHONE_TAKEN: 'That phone number belongs to another wallet.',
  CARD_CLOSED: 'The card is closed.',
  BILLER_GONE: 'The biller no longer takes payments through this wallet.',
  TOO_LARGE: 'The request is too large.',
  LIMIT: 'That is past a limit.',
  INSUFFICIENT_FUNDS: 'There is not enough money in the account.',
  ACCOUNT_NUMBER_INVALID: "The account number does not fit the biller's format.",
  FILE_UNREADABLE: 'The file cannot be read.',
  FILE_HAS_PROBLEMS: 'The file has problems. Fix them and upload it again.',
  IDEMPOTENCY_MISMATCH: 'This Idempotency-Key was used for a different request.',
  RATE_LIMITED: 'Too many tries. Wait, then try again.',
  INTERNAL: 'Something went wrong. Try again with the same key.',
  RATES_UNAVAILABLE: 'Rates unavailable, try again',
  UNAVAILABLE: 'The service is unavailable. Try again with the same key.',
};

/** An answer other than success, with a code from the contract. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = STANDARD_MESSAGES[code],
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }

  static withDetails(code: ErrorCode, details: ErrorDetails): Refusal {
    return new Refusal(code, undefined, details);
  }

  static ofField(field: string, message: string): Refusal {
    return new Refusal('VALIDATION', `${field}: ${message}`, { field });
  }

  get status(): number {
    return ERROR_STATUS[this.code];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** The value, or `NOT_FOUND`. */
export function found<Value>(value: Value | undefined | null): Value {
  if (value === undefined || value === null) throw new Refusal('NOT_FOUND');
  return value;
}

/** Someone else's record is as absent as one that does not exist. */
export function ownedBy<Row extends { userId: string }>(userId: string, row: Row | undefined): Row {
  return found(row?.userId === userId ? row : undefined);
}

/** Holds a refusal back for the money path, so that a repeat of the key is answered first and the refusal is stored. */
export function deferRefusal<Value>(work: Promise<Value>): Promise<Value | Refusal> {
  return work.catch((error: unknown) => {
    if (error instanceof Refusal) return error;
    throw error;
  });
}

export function unlessRefused<Value>(outcome: Value | Refusal): Value {
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
