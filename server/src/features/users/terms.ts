import type { Terms } from '@wallet/core/contract';
import * as limits from '@wallet/core/limits';
import { USD } from '@wallet/core/money';
import { QUOTE_LIFETIME_MS, SPREAD_PERCENT } from '@wallet/core/rates';

/** The figures that this server enforces, for an app of any age to show. */
export const TERMS: Terms = {
  spreadPercent: SPREAD_PERCENT,
  xborderFeeMinor: limits.XBORDER_FEE_MINOR,
  minimumSendMinor: limits.minimumSendMinor(USD),
  dailyCapMinor: limits.DAILY_CAP_USD_MINOR,
  quoteSeconds: QUOTE_LIFETIME_MS / 1000,
  requestDays: limits.REQUEST_LIFETIME_DAYS,
  openRequests: limits.MAX_OPEN_REQUESTS,
  subAccounts: limits.MAX_SUB_ACCOUNTS,
  payees: limits.MAX_PAYEES,
  plans: limits.MAX_PLANS,
  cardHoldDays: limits.CARD_HOLD_DAYS,
  newCardsIn30Days: limits.NEW_CARDS_IN_30_DAYS,
  caseWindowDays: limits.CASE_WINDOW_DAYS,
  caseAnswerBusinessDays: limits.CASE_ANSWER_BUSINESS_DAYS,
  openCases: limits.MAX_OPEN_CASES,
};
