import { z } from 'zod';
import * as field from './fields';

/** Every fee and limit. Amounts are in USD. Whatever has no fee here costs nothing. */
export const terms = z.object({
  spreadPercent: z.number().describe('Taken off the mid-market rate in every exchange'),
  xborderFeeMinor: field.minor,
  minimumSendMinor: field.minor.describe('One whole unit, in other currencies too'),
  dailyCapMinor: z.object({ p2p: field.minor, xborder: field.minor }),
  quoteSeconds: z.int(),
  requestDays: z.int(),
  openRequests: z.int(),
  subAccounts: z.int(),
  payees: z.int(),
  plans: z.int(),
  cardHoldDays: z.int(),
  newCardsIn30Days: z.int(),
  caseWindowDays: z.int(),
  caseAnswerBusinessDays: z.int(),
  openCases: z.int(),
});

export type Terms = z.infer<typeof terms>;
