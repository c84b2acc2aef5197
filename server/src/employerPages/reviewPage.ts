import { DAY_MS } from '../clock';
import type { Paged } from '../features/payroll/numberedPage';
import type { WithProgress } from '../features/payroll/reports';
import type { Import, Outcome, ReviewedRow } from '../features/payroll/tables';
import { countOf, countText, dollars, timeText } from '../features/payroll/wording';
import { spellDate } from '../features/sheets/dates';
import { DETAIL_COLUMNS } from './entryParts';
import { type Html, html } from './html';
import { card, type Column, figures, notice, pager, pill, sectionPage, table, type Viewer } from './parts';
import {
  asksPeriod,
  cancelCard,
  givenAnswers,
  periodCard,
  postCard,
  type PostView,
  reviewAgainForm,
  tallyOf,
  toPay,
} from './postCard';
import { readingCard } from './readingCard';
import { stageOf } from './runs';
import { BY_HAND } from './uploads';

export interface ReviewView extends PostView {
  summary: WithProgress<Import>;
  shown: Outcome;
  rows: Paged<ReviewedRow>;
  error: string | undefined;
}

const NEAR_PAY_DATE_MS = 32 * DAY_MS;

const OUTCOME_NAMES: Record<Outcome, string | [planned: string, done: string]> = {
  problem: 'Problems',
  pay: 'To pay',
  returned: 'Sent back',
  reversed: 'Taken back',
  add: ['To add', 'Added'],
  update: ['To update', 'Updated'],
  unchanged: 'Unchanged',
  alreadyPaid: 'Paid earlier',
  disputed: 'Disputed',
  noWallet: 'No wallet',
  skipped: 'Skipped',
  leftOut: 'Left out',
};

export function outcomeName(outcome: Outcome, summary: WithProgress<Import>): string {
  if (outcome === 'pay' && summary.committedAt) return stageOf(summary);
  const name = OUTCOME_NAMES[outcome];
  return typeof name === 'string' ? name : name[summary.committedAt ? 1 : 0];
}

function headlineFigures(view: ReviewView): Html {
  const { summary, fundingMinor } = view;
  const counted = (outcome: Outcome, hint: string): Parameters<typeof figures>[0][number] => ({
    label: outcomeName(outcome, summary),
    value: countText(tallyOf(view, outcome).count),
    hint,
  });
  if (summary.kind === 'roster') {
    return figures([
      counted('add', 'New to the roster'),
      counted('update', 'With new details'),
      counted('unchanged', 'On the roster already'),
    ]);
  }
  const { count, totalMinor } = toPay(view);
  const unpaid = [
    ['returned', 'back in your funding'],
    ['reversed', 'back in your funding'],
    ['noWallet', 'to pay another way'],
    ['disputed', 'skipped until the claim is settled'],
    ['alreadyPaid', view.answers.pay ? 'paid before' : 'skipped'],
  ] as const;
  return figures([
    { label: outcomeName('pay', summary), value: dollars(totalMinor), hint: countOf(count, 'payment') },
    ...unpaid.flatMap(([outcome, fate]) => {
      const tally = tallyOf(view, outcome);
      return tally.count > 0 ? counted(outcome, `${dollars(tally.totalMinor)} ${fate}`) : [];
    }),
    ...(summary.committedAt
      ? []
      : [{ label: 'Funding left', value: dollars(fundingMinor), hint: 'Before this run' }]),
  ]);
}

function rowsCard({ summary, tallies, shown, rows, answers }: ReviewView): Html {
  const amountColumn: Column<ReviewedRow> = {
    heading: 'Net pay',
    cell: ({ amountMinor }) => (amountMinor ? dollars(amountMinor) : ''),
    style: 'amount',
  };
  const columns: Column<ReviewedRow>[] = [
    { heading: 'Row', cell: ({ rowNumber }) => rowNumber, style: 'dim' },
    { heading: 'Employee ID', cell: ({ employeeId }) => employeeId, style: 'whole' },
    { heading: 'Name', cell: ({ name }) => name },
    ...(summary.kind === 'roster' ? DETAIL_COLUMNS : [amountColumn]),
    shown === 'problem'
      ? { heading: 'Cause', cell: ({ message }) => message && html`<span class="bad">${message}</span>` }
      : { heading: 'Note', cell: ({ message }) => message, style: 'dim' },
  ];
  const path = `/admin/imports/${summary.id}`;
  const queryFor = (show: Outcome): Record<string, string> => ({ ...givenAnswers(answers), show });
  const tab = (outcome: Outcome, count: number): Html =>
    pill(
      `${outcomeName(outcome, summary)} · ${countText(count)}`,
      `${path}?${new URLSearchParams(queryFor(outcome))}#rows`,
      outcome === shown,
    );
  return card(
    'Rows',
    html`<nav class="row" aria-label="Rows" id="rows">
        ${tallies.map(({ outcome, count }) => tab(outcome, count))}
      </nav>
      ${shown === 'pay' && rows.hasMore && rows.items[0]?.message && html`<p class="meta">Rows with a note, such as first payments, come first.</p>`}
      ${table(rows.items, columns, 'No rows here.')}${pager(rows, path, queryFor(shown), '#rows')}`,
    { label: 'Download CSV', href: `${path}/rows.csv` },
  );
}

/** What stops the post, then what to look at before it. */
function reviewNotices(view: ReviewView): Html {
  const { summary, error, fundingMinor } = view;
  const { payDate, createdAt, problemCount, reading } = summary;
  const { count, totalMinor } = toPay(view);
  const leftOut = tallyOf(view, 'leftOut').count;
  const isFarOff = payDate && Math.abs(Date.parse(payDate) - createdAt.getTime()) > NEAR_PAY_DATE_MS;
  const blocks = [
    problemCount > 0 && `${countOf(problemCount, 'problem')} must be fixed before this file can be posted.`,
    !error &&
      totalMinor > fundingMinor &&
      `Your funding is ${dollars(totalMinor - fundingMinor)} short. Nothing can be posted until more is recorded.`,
  ];
  const nobody =
    tallyOf(view, 'alreadyPaid').count > 0
      ? 'Nobody is left to pay: earlier runs have these payments for this pay date.'
      : 'There is nobody to pay: every row is skipped. The rows below say why.';
  const warnings = [
    payDate && count === 0 && problemCount === 0 ? nobody : undefined,
    isFarOff ? 'The pay date is more than a month from today. Check it.' : undefined,
    // A similar run has a card of its own.
    ...reading.warnings.filter((warning) => warning !== reading.similar?.[0]?.reason),
    payDate && reading.layout.columnOf.employeeId === undefined
      ? 'The file has no employee IDs, so rows were matched on the full name. Check the IDs below.'
      : undefined,
    leftOut > 0 && `${countOf(leftOut, 'row')} left out, as headings or footers.`,
  ];
  return html`${blocks.map((block) => notice('bad', block))}${warnings.map((warning) => notice('warn', warning))}`;
}

function recordNotices({ summary }: ReviewView, committedAt: Date): Html {
  const { creditAt, cancelledAt, isWaiting, returnedMinor } = summary;
  const done = `${creditAt ? 'Scheduled' : 'Posted'} on ${timeText(committedAt)} by ${summary.committedBy}.`;
  if (cancelledAt)
    return notice(
      'warn',
      `Cancelled on ${timeText(cancelledAt)} by ${summary.cancelledBy}. Nobody was paid, and the money is back in your funding.`,
    );
  const progress = creditAt
    ? `The wages ${isWaiting ? 'reach' : 'reached'} the wallets on ${timeText(creditAt)}.`
    : isWaiting && 'It is still being applied: reload this page in a moment.';
  return html`${notice('good', [done, progress].filter(Boolean).join(' '))}
  ${notice('warn', returnedMinor > 0n && `${dollars(returnedMinor)} of it has gone back to your funding. The rows say why.`)}`;
}

function reviewBody(viewer: Viewer, view: ReviewView): Html {
  const { summary, now } = view;
  const { committedAt, creditAt, cancelledAt, reading, fileName } = summary;
  if (reading.layout.question)
    return html`${notice('warn', reading.layout.question)}${readingCard(viewer, summary)}`;
  const rows = html`${headlineFigures(view)}${rowsCard(view)}`;
  const howRead = fileName !== BY_HAND && readingCard(viewer, summary);
  if (committedAt) {
    const mayCancel = creditAt !== null && creditAt > now && !cancelledAt;
    return html`${recordNotices(view, committedAt)}${rows}${mayCancel && cancelCard(viewer, summary)}${howRead}`;
  }
  return html`${view.error && html`<div class="row">${reviewAgainForm(viewer, summary)}</div>`}${reviewNotices(view)}
  ${asksPeriod(view) && periodCard(viewer, summary)}${rows}${howRead}${postCard(viewer, view)}`;
}

/** A file's review, and after posting the record of what was done. */
export function reviewPage(viewer: Viewer, view: ReviewView): Html {
  const { summary, error } = view;
  const { kind, committedAt, fileName } = summary;
  const subject = summary.payDate ? `payroll for ${spellDate(summary.payDate)}` : 'roster changes';
  const stage = stageOf(summary);
  const verb = stage === 'Scheduled' || stage === 'Cancelled' ? stage : 'Posted';
  return sectionPage(
    viewer,
    kind === 'roster' ? 'Roster' : 'Payroll',
    `${committedAt ? verb : 'Review'} ${subject}`,
    html`<p class="dim">
        ${fileName === BY_HAND ? 'Entered by hand' : fileName}${!committedAt && ' · Nothing changes until you post.'}
      </p>
      ${notice('bad', error)}${reviewBody(viewer, view)}`,
  );
}
