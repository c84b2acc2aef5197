import * as contractField from '@wallet/core/contract/fields';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { type ShownEntry, versionOf } from '../features/payroll/entryActions';
import type { EmployeePayment } from '../features/payroll/reports';
import type { FormerHolder, OpenedEntry } from '../features/payroll/roster';
import { dollars, employeeText, timeText } from '../features/payroll/wording';
import { found } from '../refusal';
import { goTo, idIn, orRetry, pageIn, type Pages, readInput, type Visit } from './context';
import { DETAIL_COLUMNS, WALLET_COLUMN } from './entryParts';
import { type Html, html } from './html';
import {
  badge,
  card,
  type Column,
  notice,
  pager,
  postForm,
  sectionPage,
  submit,
  table,
  type Viewer,
} from './parts';
import { payDateLink, stageBadge, stageOf } from './runs';

const DONE = {
  released:
    'The claim was released. The employee can enroll now, and that wallet cannot claim this entry again.',
  kept: 'The claim was kept. If wages were skipped meanwhile, send that payroll file again: it pays only them.',
  allowed: 'That wallet may claim this entry again. Its holder must enroll again in the app.',
};

const entryQuery = z.object({ done: z.enum(['released', 'kept', 'allowed']).optional().catch(undefined) });
const actionForm = z.object({ version: z.string().catch(''), release: contractField.id.optional() });

function paymentBadge(payment: EmployeePayment): Html {
  if (payment.outcome !== 'pay')
    return badge('dim', payment.outcome === 'returned' ? 'Sent back' : 'Taken back');
  return payment.wasReleased && stageOf(payment) === 'Scheduled'
    ? badge('dim', 'Will be sent back')
    : stageBadge(payment);
}

const PAYMENT_COLUMNS: Column<EmployeePayment>[] = [
  { heading: 'Pay date', cell: ({ importId, payDate }) => payDateLink(importId, payDate), style: 'whole' },
  {
    heading: 'Status',
    cell: paymentBadge,
  },
  {
    heading: 'Wallet',
    cell: ({ maskedEmail, wasReleased }) =>
      wasReleased ? html`<span class="warn">${maskedEmail}, since released</span>` : maskedEmail,
    style: 'dim',
  },
  {
    heading: 'Taken back',
    cell: ({ reversedMinor }) => (reversedMinor ? dollars(reversedMinor) : ''),
    style: 'amount',
  },
  { heading: 'Net pay', cell: ({ amountMinor }) => dollars(amountMinor), style: 'amount' },
];

function entryForm({ csrfToken }: Viewer, entry: OpenedEntry, action: string, content: Html): Html {
  const version = html`<input type="hidden" name="version" value="${versionOf(entry)}" />`;
  return postForm(csrfToken, `/admin/roster/${entry.id}/${action}`, html`${version}${content}`);
}

function claimCards(viewer: Viewer, entry: OpenedEntry): Html {
  const wallet = entry.maskedWalletEmail;
  const action = (title: string, path: string, effect: string, style: 'quiet' | 'danger'): Html =>
    card(
      title,
      entryForm(
        viewer,
        entry,
        path,
        html`<p class="dim">${effect}</p>
          ${submit(title, 'Saving', style)}`,
      ),
    );
  return html`${entry.disputedAt && action('Keep claim', 'keep', `If the employee has the wallet of ${wallet}, their wages go on reaching it.`, 'quiet')}
  ${wallet && action('Release claim', 'release', `If the wallet of ${wallet} is someone else's, this stops wages going to that wallet, scheduled ones too, and lets the right person enroll. Wages already paid are not taken back: contact us within five business days for that.`, 'danger')}`;
}

function disputeNotice({ disputedAt, disputedBy, maskedWalletEmail, areWagesStopped }: OpenedEntry): Html {
  if (!disputedAt) return html``;
  const wages = areWagesStopped ? 'Their wages are skipped' : 'Their wages still go to that wallet';
  return notice(
    'warn',
    `${maskedWalletEmail} holds this entry, and ${disputedBy} gave the same ID and date of birth on ${timeText(disputedAt)}. Ask the employee in person whether they have a wallet in the app, or were refused. ${wages} until you keep or release the claim.`,
  );
}

function releasedCard(viewer: Viewer, entry: OpenedEntry): Html {
  const allowForm = ({ id }: FormerHolder): Html =>
    entryForm(
      viewer,
      entry,
      'allow',
      html`<input type="hidden" name="release" value="${id}" /><button class="quiet">Allow again</button>`,
    );
  const list = table(entry.released, [
    { heading: 'Wallet', cell: ({ maskedEmail }) => maskedEmail },
    { heading: 'Released', cell: ({ releasedAt }) => timeText(releasedAt), style: 'dim' },
    { heading: 'May claim', cell: ({ barred }) => (barred ? 'No, it is barred' : 'Yes') },
    { heading: 'If a mistake', cell: (holder) => (holder.barred ? allowForm(holder) : '') },
  ]);
  return html`${entry.released.length > 0 && card('Released wallets', list)}`;
}

async function entryPage({ payroll, actor, viewer, request }: Visit, error?: string): Promise<Html> {
  const entry = await payroll.roster.find(actor, idIn(request));
  const payments = await payroll.reports.payments(actor, entry, pageIn(request));
  const { done } = readInput(entryQuery, request.query);
  const path = `/admin/roster/${entry.id}`;
  const removal = html`<p class="dim">For someone who has left. Post any last wages first.</p>
    <a class="button quiet" href="${path}/remove">Remove from roster</a>`;
  const paid = html`${table(payments.items, PAYMENT_COLUMNS, 'No payments to a wallet yet.')}${pager(payments, path)}`;
  const actions = html`<div class="columns">
    ${claimCards(viewer, entry)}${!entry.disputedAt && card('Remove', removal)}
  </div>`;
  return sectionPage(
    viewer,
    'Roster',
    entry.name ?? entry.employeeId,
    html`${notice('bad', error)}${notice('good', done && DONE[done])}${disputeNotice(entry)}
    ${card(`Employee ${entry.employeeId}`, table([entry], [...DETAIL_COLUMNS, WALLET_COLUMN]))}
    ${entry.disputedAt && actions}${card('Payments', paid)}${releasedCard(viewer, entry)}${!entry.disputedAt && actions}`,
  );
}

/** If the action is refused, the entry is shown as it is now, with the cause. */
function act(
  visit: Visit,
  next: string,
  action: (shown: ShownEntry, releaseId?: string) => Promise<void>,
): Promise<Html | FastifyReply> {
  const id = idIn(visit.request);
  return orRetry(
    visit,
    'entry',
    ({ message }) => entryPage(visit, message),
    async () => {
      const { version, release } = readInput(actionForm, visit.request.body);
      await action({ id, version }, release);
      return goTo(visit.reply, next === 'removed' ? '/roster?done=removed' : `/roster/${id}?done=${next}`);
    },
  );
}

export const entryPages: Pages = {
  'GET /roster/:id': (visit) => entryPage(visit),

  async 'GET /roster/:id/remove'({ payroll, actor, viewer, request }) {
    const entry = await payroll.roster.find(actor, idIn(request));
    const content = html`${table([entry], [...DETAIL_COLUMNS, WALLET_COLUMN])}
      <p>
        They can no longer enroll, or be paid by a new run. Wages that are already scheduled are still paid.
        Any wallet and its money stay theirs.
      </p>
      ${submit(`Remove ${entry.employeeId}`, 'Removing', 'danger')}
      <a class="button quiet" href="/admin/roster/${entry.id}">Keep on the roster</a>`;
    const form = html`<section class="card">${entryForm(viewer, entry, 'remove', content)}</section>`;
    return sectionPage(
      viewer,
      'Roster',
      `Remove ${employeeText(entry)}?`,
      html`${disputeNotice(entry)}${form}`,
    );
  },

  'POST /roster/:id/remove': (visit) =>
    act(visit, 'removed', (shown) => visit.payroll.entries.remove(visit.actor, shown)),
  'POST /roster/:id/release': (visit) =>
    act(visit, 'released', (shown) => visit.payroll.entries.release(visit.actor, shown)),
  'POST /roster/:id/keep': (visit) =>
    act(visit, 'kept', (shown) => visit.payroll.entries.keep(visit.actor, shown)),
  'POST /roster/:id/allow': (visit) =>
    act(visit, 'allowed', (shown, releaseId) =>
      visit.payroll.entries.allow(visit.actor, shown, found(releaseId)),
    ),
};
