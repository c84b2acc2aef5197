import type { employerRoutes } from '@wallet/core/contract/employerRoutes';
import type { z } from 'zod';
import type { Reviews } from './reviews';
import { type Actor, type Outcome, SKIPPED_OUTCOMES } from './tables';

type ReviewRoute = (typeof employerRoutes)['POST /admin/api/imports'];
type ReviewReply = z.infer<ReviewRoute['reply']>;

/** The API's review of a file: the pages' service, with its choices and its answer in their wire form. */
export async function reviewOverApi(
  reviews: Reviews,
  actor: Actor,
  query: z.infer<ReviewRoute['query']>,
  bytes: Buffer,
): Promise<ReviewReply> {
  const { kind, payDate, fileName = 'sent through the API', sheet, dateOrder, decimalMark } = query;
  const columns = { employeeId: query.employeeIdColumn, netPay: query.netPayColumn, dob: query.dobColumn };
  const { summary, unapplied } = await reviews.review(actor, {
    kind,
    bytes,
    fileName,
    payDate,
    choices: { sheet, dateOrder, decimalMark, columns, payMethods: query.payMethods?.split(',') },
  });
  const notes = (outcomes: readonly Outcome[]): ReviewReply['problems'] =>
    unapplied
      .filter(({ outcome }) => outcomes.includes(outcome))
      .map(({ rowNumber, employeeId, message }) => ({
        row: rowNumber,
        employeeId: employeeId ?? undefined,
        message: message ?? '',
      }));
  return {
    id: summary.id,
    count: summary.rowCount,
    totalMinor: Number(summary.totalMinor),
    problems: notes(['problem']),
    skipped: notes(SKIPPED_OUTCOMES),
    leftOut: notes(['leftOut']),
    warnings: summary.reading.warnings,
  };
}
