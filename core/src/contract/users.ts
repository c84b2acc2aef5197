import { z } from 'zod';
import { MAX_LENGTH } from '../limits';
import * as field from './fields';
import { read, write, type RouteTable } from './routeSpec';
import { terms } from './terms';

export const appConfig = z.object({
  currencies: z.array(z.object({ code: field.currencyCode, decimals: z.int() })),
  operator: z.object({ name: z.string(), contact: z.string(), privacyUrl: z.string().optional() }),
  terms: terms.optional().describe('Absent only from what release 1.0.0 answered'),
  partnerName: z.string().optional().describe('The app that people in Mexico receive money in'),
  regulators: z.array(z.object({ name: z.string(), contact: z.string() })),
});

export const user = z.object({
  id: field.id,
  email: z.string(),
  phone: z.string(),
  name: z.string().optional(),
  employerId: field.id,
  employerName: z.string(),
  employeeId: z.string(),
  residenceCountry: z.string(),
  residenceState: z.string().optional(),
  kycStatus: field.kycStatus,
  p2pAllowed: z.boolean(),
  displayCurrency: field.currencyCode,
  language: field.language,
  mailMoneyIn: z.boolean().describe('Whether messages about money received are mailed too'),
  mailReminders: z.boolean().describe('Whether reminders and rate alerts are mailed too'),
  walletStatus: field.walletStatus.describe('A wallet that the operator holds makes no payments'),
  createdAt: field.instant,
});

export type AppConfig = z.infer<typeof appConfig>;
export type User = z.infer<typeof user>;

export const userRoutes = {
  'GET /config': {
    summary: 'Currencies and the contacts shown on receipts',
    access: 'public',
    reply: appConfig,
  },
  'POST /enroll': {
    summary: 'Claim a roster entry and open the wallet',
    access: 'signedIn',
    keyed: true,
    body: z.object({
      employerCode: field.pasted(MAX_LENGTH.employerCode),
      employeeId: field.pasted(MAX_LENGTH.employeeId),
      dob: field.calendarDate,
      residenceCountry: field.regionCode,
      residenceState: field.optionalText(40).toUpperCase().nullish().describe('Needed in the US'),
      phone: field.pasted(MAX_LENGTH.phone, 'phone'),
    }),
    reply: user,
  },
  'GET /me': { ...read, summary: 'The signed-in user', reply: user },
  'PATCH /me': {
    ...write,
    summary: 'Change the display currency, the language or what is mailed',
    body: user
      .pick({ displayCurrency: true, language: true, mailMoneyIn: true, mailReminders: true })
      .partial(),
    reply: user,
  },
} as const satisfies RouteTable;
