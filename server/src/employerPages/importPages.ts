import { decimalText, USD } from '@wallet/core/money';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Reports } from '../features/payroll/reports';
import { type Import, OUTCOMES } from '../features/payroll/tables';
import { goTo, idIn, orRetry, pageIn, type Pages, readInput, type Visit } from './context';
import { type CsvRow, sendCsv } from './downloads';
import type { Html } from './html';
import { readChoices } from './readingCard';
import { outcomeName, reviewPage } from './reviewPage';

const findImport = ({ payroll, actor, request }: Visit): Promise<Import> =>
  payroll.reviews.find(actor, idIn(request));

async function showImport(visit: Visit, error?: string): Promise<Html> {
  const { payroll, actor, viewer, request } = visit;
  const { reports } = payroll;
  const summary = await findImport(visit);
  const [tallies, fundingMinor, lookalike] = await Promise.all([
    reports.tallies(summary),
    reports.funding(actor),
    reports.lookalike(summary),
  ]);
  tallies.sort((one, other) => OUTCOMES.indexOf(one.outcome) - OUTCOMES.indexOf(other.outcome));
  const shown = readInput(
    z.object({ show: z.enum(OUTCOMES).catch(tallies[0]?.outcome ?? 'problem') }),
    request.query,
  ).show;
  const rows = await reports.rows(summary, shown, pageIn(request));
  return reviewPage(viewer, { summary, tallies, shown, rows, fundingMinor, lookalike, error });
}

/** Runs a form of the review page, then shows the review whose id it gives. */
function act(
  visit: Visit,
  action: (summary: Import) => Promise<{ id: string }>,
): Promise<Html | FastifyReply> {
  return orRetry(
    visit,
    'review',
    ({ message }) => showImport(visit, message),
    async () => {
      const { id } = await action(await findImport(visit));
      return goTo(visit.reply, `/imports/${id}`);
    },
  );
}

async function* csvBatches(reports: Reports, summary: Import): AsyncGenerator<CsvRow[]> {
  for await (const rows of reports.rowBatches(summary)) {
    yield rows.map(({ rowNumber, employeeId, name, amountMinor, dob, outcome, message }) => {
      const figures = summary.payDate
        ? [summary.payDate, amountMinor ? decimalText(amountMinor, USD.decimals) : '']
        : [dob];
      return [rowNumber, employeeId, name, ...figures, outcomeName(outcome, summary), message];
    });
  }
}

export const importPages: Pages = {
  'GET /imports/:id': (visit) => showImport(visit),

  async 'GET /imports/:id/rows.csv'(visit) {
    const summary = await findImport(visit);
    const fileName = `${summary.kind}-${summary.payDate ?? summary.createdAt.toISOString().slice(0, 10)}.csv`;
    const figures = summary.payDate ? ['Pay date', 'Net pay'] : ['Date of birth'];
    const headings = ['Row', 'Employee ID', 'Name', ...figures, 'Result', 'Note'];
    return sendCsv(visit.reply, fileName, headings, csvBatches(visit.payroll.reports, summary));
  },

  'POST /imports/:id/choices': (visit) =>
    act(
      visit,
      async (earlier) =>
        (
          await visit.payroll.reviews.reviewAgain(
            visit.actor,
            earlier.id,
            readChoices(earlier, visit.request.body),
          )
        ).summary,
    ),

  'POST /imports/:id/again': (visit) =>
    act(visit, async ({ id }) => (await visit.payroll.reviews.reviewAgain(visit.actor, id, {})).summary),

  'POST /imports/:id/post': (visit) =>
    act(visit, async ({ id }) => {
      const { allowDuplicate } = readInput(
        z.object({ allowDuplicate: z.string().optional() }),
        visit.request.body,
      );
      const outcome = await visit.payroll.commit({
        actor: visit.actor,
        importId: id,
        allowDuplicate: allowDuplicate === 'on' && 'asReviewed',
      });
      // The second click of a double click finds the run posted, which is what was asked for.
      return outcome.status !== 200 && (await findImport(visit)).committedAt ? { id } : outcome.unwrap();
    }),
};
