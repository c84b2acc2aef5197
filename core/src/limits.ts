import { type Currency, powerOfTen } from './money';

export const MAX_SUB_ACCOUNTS = 10;
export const MAX_PAYEES = 100;
export const MAX_PLANS = 50;
export const MAX_OPEN_CASES = 20;
export const CASE_WINDOW_DAYS = 180;
export const CASE_ANSWER_BUSINESS_DAYS = 10;
export const CARD_HOLD_DAYS = 7;
export const NEW_CARDS_IN_30_DAYS = 3;
export const MAX_OPEN_REQUESTS = 50;
export const REQUEST_LIFETIME_DAYS = 14;
export const DAILY_CAP_USD_MINOR = { p2p: 2500_00, xborder: 2999_00 } as const;
export const XBORDER_FEE_MINOR = 2_99;
export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_MINUTES = 10;
export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;

/** Longest text that each field takes, in characters. */
export const MAX_LENGTH = {
  email: 254,
  phone: 40,
  employerCode: 40,
  employeeId: 64,
  accountName: 40,
  accountNumber: 64,
  personName: 120,
  note: 140,
  caseNote: 1000,
} as const;

/** The least that can be sent or requested: one whole unit of the currency. */
export function minimumSendMinor({ decimals }: Pick<Currency, 'decimals'>): number {
  return Number(powerOfTen(decimals));
}
