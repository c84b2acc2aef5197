import { z } from 'zod';
import { creditTimeOf } from '../features/payroll/postRun';
import type { Tally } from '../features/payroll/reports';
import { type Import, isRun, type Outcome, type Run } from '../features/payroll/tables';
import { countOf, dollars, timeText } from '../features/payroll/wording';
import { spellDate } from '../features/sheets/dates';
import { type Html, html } from './html';
import { card, notice, postForm, submit, tick, type Viewer } from './parts';

/** The administrator's answers so far. They are in the page's address, so that its button can say what it posts. */
export const answersQuery = z.object({
  period: z.literal('new').optional().catch(undefined),
  pay: z.literal('again').optional().catch(undefined),
});
export type Answers = z.infer<typeof answersQuery>;

export interface PostView {
  summary: Import;
  /** Only outcomes that some row has, in the order shown. */
  tallies: Tally[];
  answers: Answers;
  fundingMinor: bigint;
  now: Date;
}

export function givenAnswers(answers: Answers): Record<string, string> {
  return Object.fromEntries(Object.entries(answers).filter(([, answer]) => answer)) as Record<string, string>;
}

const queryOf = (answers: Answers): string => `?${new URLSearchParams(givenAnswers(answers))}`;

export function tallyOf({ tallies }: Pick<PostView, 'tallies'>, outcome: Outcome): Tally {
  const none = { outcome, count: 0, totalMinor: 0n, payableCount: 0, payableMinor: 0n };
  return tallies.find((tally) => tally.outcome === outcome) ?? none;
}

/** What posting would pay, given the answers. */
export function toPay(view: Pick<PostView, 'tallies' | 'answers'>): { count: number; totalMinor: bigint } {
  const { count, totalMinor } = tallyOf(view, 'pay');
  const again = tallyOf(view, 'alreadyPaid');
  return view.answers.pay
    ? { count: count + again.payableCount, totalMinor: totalMinor + again.payableMinor }
    : { count, totalMinor };
}

export const asksPeriod = ({ summary, answers }: Pick<PostView, 'summary' | 'answers'>): boolean =>
  Boolean(summary.reading.similar?.length) && !answers.period && summary.problemCount === 0;

function formOf({ csrfToken }: Viewer, { id }: Import, path: string, content: Html): Html {
  return postForm(csrfToken, `/admin/imports/${id}/${path}`, content);
}

export function reviewAgainForm(viewer: Viewer, summary: Import): Html {
  return html`${summary.uploadId && formOf(viewer, summary, 'again', submit('Review again', 'Reading the file', 'quiet'))}`;
}

export function periodCard(viewer: Viewer, summary: Import): Html {
  const [similar] = summary.reading.similar ?? [];
  const answer = (value: string, label: string): Html =>
    tick('radio', label, html`name="period" value="${value}" required`);
  const content = html`<fieldset class="stack">
      <legend class="warn">${similar?.reason}</legend>
      ${answer('new', `Yes. These are new wages for ${spellDate(summary.payDate ?? '')}, on top of that run.`)}
      ${answer('same', `No. It is the pay for ${spellDate(similar?.payDate ?? '')}: skip what that run paid.`)}
    </fieldset>
    ${submit('Continue', 'Checking')}`;
  return html`<div id="period">
    ${card('Is this a new pay period?', formOf(viewer, summary, 'period', content))}
  </div>`;
}

function payAgainChoice(view: PostView): Html {
  const { answers, summary } = view;
  const { payableCount, payableMinor } = tallyOf(view, 'alreadyPaid');
  const rows = `${countOf(payableCount, 'row')} (${dollars(payableMinor)})`;
  const link = (pay: Answers['pay'], label: string): Html =>
    html`<a href="/admin/imports/${summary.id}${queryOf({ ...answers, pay })}#post">${label}</a>`;
  if (payableCount === 0) return html``;
  return answers.pay
    ? html`${notice('warn', `This pays ${rows} a second time for this pay date.`)}${link(undefined, 'Skip what was paid earlier')}`
    : html`<p class="dim">Skipped as paid earlier: ${rows}. ${link('again', 'Pay these again')}</p>`;
}

function unusualPayCheck({ reading: { unusual } }: Import): Html {
  if (!unusual) return html``;
  const more = unusual.count - unusual.first.length;
  return html`<ul class="warn">
      ${unusual.first.map((row) => html`<li>${row}</li>`)}
      ${more > 0 && html`<li>and ${countOf(more, 'other row')}</li>`}
    </ul>
    ${tick('checkbox', 'I have checked this unusually high pay, and it is right.', html`name="unusual" required`)}`;
}

function runButtons(run: Run, amount: string, now: Date): Html {
  const creditAt = creditTimeOf(run.payDate);
  const working = 'Posting. It finishes even if you leave this page';
  if (creditAt <= now)
    return html`<p class="meta">Wages reach the wallets at once, and you cannot take them back.</p>
      ${submit(`Post ${amount}`, working)}`;
  return html`<p class="meta">
      A scheduled run takes its funding now, reaches the wallets on ${timeText(creditAt)}, and can be
      cancelled until then. One that is posted now reaches them at once, and you cannot take it back.
    </p>
    <button name="when" value="payDate">Schedule ${amount} for ${spellDate(run.payDate)}</button>
    ${submit(`Post ${amount} now`, working, 'quiet')}`;
}

function runForm(viewer: Viewer, view: PostView, run: Run): Html {
  const { count, totalMinor } = toPay(view);
  if (asksPeriod(view)) return html`<a href="#period">First say whether this is a new pay period</a>`;
  if (count === 0 || totalMinor > view.fundingMinor) {
    return html`${payAgainChoice(view)}
      <div class="row">
        ${count > 0 && html`<a class="button" href="/admin/funding">How to send funding</a>`}
        ${reviewAgainForm(viewer, run)}
      </div>`;
  }
  const content = html`${view.answers.period && html`<p class="dim">You said that this is a new pay period.</p>`}
  ${payAgainChoice(view)}${unusualPayCheck(run)}${runButtons(run, dollars(totalMinor), view.now)}`;
  return formOf(viewer, run, `post${queryOf(view.answers)}`, content);
}

/** The last step of a review: posting it, or the way to a review that can be posted. */
export function postCard(viewer: Viewer, view: PostView): Html {
  const { summary } = view;
  const fix = isRun(summary) ? '/admin/payroll' : '/admin/roster/add';
  const content =
    summary.problemCount > 0 || (!isRun(summary) && summary.rowCount === 0)
      ? html`<div class="row">
          <a class="button" href="${fix}">Upload a corrected file</a>${reviewAgainForm(viewer, summary)}
        </div>`
      : isRun(summary)
        ? runForm(viewer, view, summary)
        : formOf(
            viewer,
            summary,
            'post',
            submit(`Post ${countOf(summary.rowCount, 'row')} to the roster`, 'Posting'),
          );
  return html`<section class="card" id="post">${content}</section>`;
}

export function cancelCard(viewer: Viewer, run: Import): Html {
  const content = html`<p class="dim">
      Nobody is paid, and ${dollars(run.totalMinor)} goes back to your funding.
    </p>
    ${tick('checkbox', `Yes, cancel ${countOf(run.rowCount, 'payment')}.`, html`name="sure" required`)}
    ${submit('Cancel this run', 'Cancelling', 'danger')}`;
  return card('Cancel', formOf(viewer, run, 'cancel', content));
}
