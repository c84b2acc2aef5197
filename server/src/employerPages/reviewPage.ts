import { DAY_MS } from '../clock';
import { spellDate } from '../features/sheets/dates';
import type { Paged } from '../features/payroll/numberedPage';
import type { Tally } from '../features/payroll/reports';
import type { Import, Outcome, ReviewedRow } from '../features/payroll/tables';
import { type Html, html } from './html';
import {
  card,
  type Column,
  countOf,
  countText,
  dollars,
  figures,
  notice,
  pager,
  pill,
  postForm,
  sectionPage,
  submit,
  table,
  timeText,
  type Viewer,
} from './parts';
import { readingCard } from './readingCard';
import { DETAIL_COLUMNS } from './rosterPages';
import { BY_HAND } from './uploads';

export interface ReviewView {
  summary: Import;
  /** Only outcomes that some row has, in the order shown. */
  tallies: Tally[];
  shown: Outcome;
  rows: Paged<ReviewedRow>;
  fundingMinor: bigint;
  lookalike: string | undefined;
  error: string | undefined;
}

const NEAR_PAY_DATE_MS = 32 * DAY_MS;

const OUTCOME_NAMES: Record<Outcome, string | [planned: string, done: string]> = {
  problem: 'Problems',
  pay: ['To pay', 'Paid'],
  add: ['To add', 'Added'],
  update: ['To update', 'Updated'],
  unchanged: 'Unchanged',
  alreadyPaid: 'Paid earlier',
  noWallet: 'No wallet',
  skipped: 'Skipped',
  leftOut: 'Left out',
};

export function outcomeName(outcome: Outcome, { committedAt }: Import): string {
  const name = OUTCOME_NAMES[outcome];
  return typeof name === 'string' ? name : name[committedAt ? 1 : 0];
}

function tallyOf({ tallies }: ReviewView, outcome: Outcome): Tally {
  return tallies.find((tally) => tally.outcome === outcome) ?? { outcome, count: 0, totalMinor: 0n };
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
  const paidEarlier = tallyOf(view, 'alreadyPaid');
  return figures([
    {
      label: outcomeName('pay', summary),
      value: dollars(summary.totalMinor),
      hint: countOf(summary.rowCount, 'payment'),
    },
    counted('noWallet', `${dollars(tallyOf(view, 'noWallet').totalMinor)} to pay another way`),
    ...(paidEarlier.count > 0 ? [counted('alreadyPaid', `${dollars(paidEarlier.totalMinor)} skipped`)] : []),
    ...(summary.committedAt
      ? []
      : [{ label: 'Funding left', value: dollars(fundingMinor), hint: 'Before this run' }]),
  ]);
}

function rowsCard({ summary, tallies, shown, rows }: ReviewView): Html {
  const figureColumns: Column<ReviewedRow>[] =
    summary.kind === 'roster'
      ? DETAIL_COLUMNS
      : [
          {
            heading: 'Net pay',
            cell: ({ amountMinor }) => (amountMinor ? dollars(amountMinor) : ''),
            style: 'amount',
          },
        ];
  const columns: Column<ReviewedRow>[] = [
    { heading: 'Row', cell: ({ rowNumber }) => rowNumber, style: 'dim' },
    { heading: 'Employee ID', cell: ({ employeeId }) => employeeId, style: 'whole' },
    { heading: 'Name', cell: ({ name }) => name },
    ...figureColumns,
    shown === 'problem'
      ? { heading: 'Cause', cell: ({ message }) => message && html`<span class="bad">${message}</span>` }
      : { heading: 'Note', cell: ({ message }) => message, style: 'dim' },
  ];
  return card(
    'Rows',
    html`<nav class="row" aria-label="Rows" id="rows">
        ${tallies.map(({ outcome, count }) => pill(`${outcomeName(outcome, summary)} · ${countText(count)}`, `?show=${outcome}#rows`, outcome === shown))}
      </nav>
      ${shown === 'pay' && rows.page === 1 && rows.items[0]?.message && html`<p class="meta">Rows with a note, such as first payments, come first.</p>`}
      ${table(rows.items, columns, 'No rows here.')}${pager(rows, { show: shown }, '#rows')}`,
    { label: 'Download CSV', href: `/admin/imports/${summary.id}/rows.csv` },
  );
}

function postCard(viewer: Viewer, view: ReviewView): Html {
  const { summary, lookalike, fundingMinor } = view;
  const form = (path: string, content: Html): Html =>
    postForm(viewer.csrfToken, `/admin/imports/${summary.id}/${path}`, content);
  const again = html`${summary.uploadId && form('again', submit('Review again', 'Reading the file', 'quiet'))}`;
  if (summary.problemCount > 0) {
    const fix = summary.kind === 'roster' ? '/admin/roster/add' : '/admin/payroll';
    return html`<div class="row"><a class="button" href="${fix}">Upload a corrected file</a>${again}</div>`;
  }
  if (summary.kind === 'roster') {
    return html`${form('post', submit(`Post ${countOf(summary.rowCount, 'row')} to the roster`, 'Posting'))}${view.error && again}`;
  }

  const paidEarlier = tallyOf(view, 'alreadyPaid');
  const repeats = [
    lookalike && 'Post it anyway: these are new wages.',
    paidEarlier.count > 0 &&
      `Also pay the ${countOf(paidEarlier.count, 'row')} paid earlier again, up to ${dollars(paidEarlier.totalMinor)} more.`,
  ].filter(Boolean);
  if (summary.totalMinor > fundingMinor) return html`${view.error && again}`;
  if (summary.rowCount + paidEarlier.count === 0) {
    return html`${notice('warn', 'There is nobody to pay: no row has both an amount and a wallet.')}${again}`;
  }
  const mustChoose = Boolean(lookalike) || summary.rowCount === 0;
  const label = summary.rowCount > 0 ? `Post ${dollars(summary.totalMinor)}` : 'Post again';
  const content = html`${
      repeats.length > 0 &&
      html`<label class="check"
        ><input
          type="checkbox"
          name="allowDuplicate"
          ${mustChoose && 'required'}
        />${repeats.join(' ')}</label
      >`
    }
    <p class="meta">Wages reach the wallets at once and cannot be taken back.</p>
    ${submit(label, 'Posting. It finishes even if you leave this page')}`;
  return html`<section class="card">${form('post', content)}${view.error && again}</section>`;
}

/** What stops the post, then what to look at before it. */
function reviewNotices(view: ReviewView): Html {
  const { summary, error, lookalike, fundingMinor } = view;
  const { payDate, createdAt, problemCount, reading } = summary;
  const shortMinor = summary.totalMinor - fundingMinor;
  const leftOut = tallyOf(view, 'leftOut').count;
  const isFarOff = payDate && Math.abs(Date.parse(payDate) - createdAt.getTime()) > NEAR_PAY_DATE_MS;
  const blocks = [
    problemCount > 0 && `${countOf(problemCount, 'problem')} must be fixed before this file can be posted.`,
    !error &&
      shortMinor > 0n &&
      `Your funding is ${dollars(shortMinor)} short. Nothing can be posted until more is recorded.`,
  ];
  const warnings = [
    lookalike,
    summary.rowCount === 0 &&
      tallyOf(view, 'alreadyPaid').count > 0 &&
      'Every wallet in this file was already paid for this pay date.',
    isFarOff ? 'The pay date is more than a month from today. Check it: the wages are paid now.' : undefined,
    ...reading.warnings,
    leftOut > 0 && `${countOf(leftOut, 'row')} left out, as headings or footers.`,
  ];
  return html`${blocks.map((block) => notice('bad', block))}${warnings.map((warning) => notice('warn', warning))}`;
}

/** A file's review, and after posting the record of what was done. */
export function reviewPage(viewer: Viewer, view: ReviewView): Html {
  const { summary, error } = view;
  const { kind, committedAt, fileName, reading } = summary;
  const subject = summary.payDate ? `payroll for ${spellDate(summary.payDate)}` : 'roster changes';
  const isFile = fileName !== BY_HAND;
  const body = reading.layout.question
    ? html`${notice('warn', reading.layout.question)}${readingCard(viewer, summary)}`
    : html`${committedAt ? notice('good', `Posted on ${timeText(committedAt)} by ${summary.committedBy}.`) : reviewNotices(view)}
      ${headlineFigures(view)}${rowsCard(view)}${isFile && readingCard(viewer, summary)}${!committedAt && postCard(viewer, view)}`;
  return sectionPage(
    viewer,
    kind === 'roster' ? 'Roster' : 'Payroll',
    `${committedAt ? 'Posted' : 'Review'} ${subject}`,
    html`<p class="dim">
        ${isFile ? fileName : 'Entered by hand'}${!committedAt && ' · Nothing changes until you post.'}
      </p>
      ${notice('bad', error)}${body}`,
  );
}
