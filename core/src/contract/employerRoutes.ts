import { z } from 'zod';
import * as field from './fields';
import { byId, nothing, type RouteTable, signInAttempt, signInRequest } from './routeSpec';

const rowNotes = z.array(z.object({ row: z.int(), employeeId: z.string().optional(), message: z.string() }));
const column = field.text(120).optional().describe("A column's letter or heading");
const applied = z.object({ id: field.id, count: z.int(), totalMinor: field.minor });

export const employerRoutes = {
  'POST /admin/api/auth/request': {
    summary: 'E-mail an administrator a sign-in code',
    access: 'public',
    body: signInRequest,
    reply: nothing,
  },
  'POST /admin/api/auth/verify': {
    summary: "Trade a code for an administrator's token",
    access: 'public',
    body: signInAttempt,
    reply: z.object({ token: z.string() }),
  },
  'POST /admin/api/imports': {
    upload: true,
    summary: 'Review a roster or payroll file, sent as application/octet-stream. Nothing is applied',
    access: 'administrator',
    query: z.object({
      kind: z.enum(['roster', 'payroll']),
      payDate: field.calendarDate.optional(),
      fileName: field.text(120).optional(),
      sheet: field.text(120).optional(),
      employeeIdColumn: column,
      netPayColumn: column,
      dobColumn: column,
      dateOrder: z.enum(['monthFirst', 'dayFirst']).optional(),
      decimalMark: z.enum(['.', ',']).optional(),
      payMethods: field
        .text(1000)
        .optional()
        .describe('Those paid to wallets, with commas between, or `*` for all'),
    }),
    reply: applied.extend({
      problems: rowNotes,
      skipped: rowNotes,
      leftOut: rowNotes,
      warnings: z.array(z.string()),
    }),
  },
  'POST /admin/api/imports/{id}/commit': {
    summary: 'Apply a reviewed file, whole or not at all',
    access: 'administrator',
    keyed: true,
    params: byId,
    body: z.object({
      allowDuplicate: z
        .boolean()
        .optional()
        .describe('Also pay rows already paid for this date. Covers allowSimilar'),
      allowSimilar: z
        .boolean()
        .optional()
        .describe('This is a new pay period, though it looks like a recent run'),
      when: z
        .enum(['now', 'payDate'])
        .optional()
        .describe('`payDate` schedules it for 05:00 in Chicago that day'),
    }),
    reply: applied,
  },
  'POST /admin/api/imports/{id}/cancel': {
    summary: 'Cancel a scheduled run, and return its money to the funding',
    access: 'administrator',
    keyed: true,
    params: byId,
    reply: applied,
  },
} as const satisfies RouteTable;
