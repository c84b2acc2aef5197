import { decimalText, USD } from '@wallet/core/money';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { PostChoices } from '../features/payroll/postRun';
import type { Reports, WithProgress } from '../features/payroll/reports';
import type { FileToReview } from '../features/payroll/reviews';
import { type Import, OUTCOMES } from '../features/payroll/tables';
import { Refusal } from '../refusal';
import { goTo, idIn, orRetry, pageIn, type Pages, readInput, type Visit } from './context';
import { type CsvRow, sendCsv } from './downloads';
import type { Html } from './html';
import { answersQuery, toPay } from './postCard';
import { readChoices } from './readingCard';
import { outcomeName, reviewPage } from './reviewPage';

const periodForm = z.object({ period: z.enum(['new', 'same'], 'Say whether this is a new pay period.') });
const postForm = z.object({ when: z.literal('payDate').optional(), unusual: z.string().optional() });

async function findImport({ payroll, actor, request }: Visit): Promise<WithProgress<Import>> {
  return payroll.reports.withProgress(await payroll.reviews.find(actor, idIn(request)));
}

async function showImport(visit: Visit, error?: string): Promise<Html> {
  const { payroll, actor, viewer, request } = visit;
  const { reports } = payroll;
  const summary = await findImport(visit);
  const [tallies, fundingMinor] = await Promise.all([reports.tallies(summary), reports.funding(actor)]);
  tallies.sort((one, other) => OUTCOMES.indexOf(one.outcome) - OUTCOMES.indexOf(other.outcome));
  const shown = readInput(
    z.object({ show: z.enum(OUTCOMES).catch(tallies[0]?.outcome ?? 'problem') }),
    request.query,
  ).show;
  const rows = await reports.rows(summary, shown, pageIn(request));
  const answers = summary.committedAt ? {} : readInput(answersQuery, request.query);
  return reviewPage(viewer, {
    summary,
    tallies,
    answers,
    shown,
    rows,
    fundingMinor,
    error,
    now: payroll.clock.now(),
  });
}

/** Runs a form of the review page, then goes to the address under `/imports/` that it gives. */
function act(visit: Visit, action: (summary: Import) => Promise<string>): Promise<Html | FastifyReply> {
  return orRetry(
    visit,
    'review',
    ({ message }) => showImport(visit, message),
    async () => goTo(visit.reply, `/imports/${await action(await findImport(visit))}`),
  );
}

async function reviewAgain(
  { payroll, actor }: Visit,
  earlier: Import,
  changes: Pick<FileToReview, 'choices' | 'payDate'> = {},
): Promise<string> {
  return (await payroll.reviews.reviewAgain(actor, earlier, changes)).summary.id;
}

async function choicesOn({ payroll, request }: Visit, summary: Import): Promise<PostChoices> {
  const { when, unusual } = readInput(postForm, request.body);
  const answers = readInput(answersQuery, request.query);
  if (summary.reading.unusual && !unusual && !summary.committedAt)
    throw new Refusal('VALIDATION', 'Check the unusually high pay, and tick the box to confirm it.');
  if (summary.reading.similar?.length && !answers.period && answers.pay)
    throw new Refusal('VALIDATION', 'Say whether this is a new pay period.');
  return {
    when,
    allowSimilar: Boolean(answers.period),
    allowDuplicate: Boolean(answers.pay),
    shownTotalMinor: toPay({ tallies: await payroll.reports.tallies(summary), answers }).totalMinor,
  };
}

async function* csvBatches(reports: Reports, summary: WithProgress<Import>): AsyncGenerator<CsvRow[]> {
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
    act(visit, (earlier) => reviewAgain(visit, earlier, readChoices(earlier, visit.request.body))),

  'POST /imports/:id/again': (visit) => act(visit, (earlier) => reviewAgain(visit, earlier)),

  'POST /imports/:id/period': (visit) =>
    act(visit, async (earlier) =>
      readInput(periodForm, visit.request.body).period === 'new'
        ? `${earlier.id}?period=new`
        : reviewAgain(visit, earlier, { payDate: earlier.reading.similar?.[0]?.payDate }),
    ),

  'POST /imports/:id/post': (visit) =>
    act(visit, async (summary) => {
      const choices = await choicesOn(visit, summary);
      const outcome = await visit.payroll.commit({ actor: visit.actor, importId: summary.id, ...choices });
      if (outcome.status === 200) return summary.id;
      // The second click of a double click finds the run posted, which is what was asked for.
      const { committedAt, creditAt, cancelledAt } = await findImport(visit);
      const isAsAsked = committedAt && !cancelledAt && Boolean(creditAt) === Boolean(choices.when);
      return isAsAsked ? summary.id : outcome.unwrap().id;
    }),

  'POST /imports/:id/cancel': (visit) =>
    act(
      visit,
      async ({ id }) => (await visit.payroll.cancel({ actor: visit.actor, importId: id })).unwrap().id,
    ),
};
