import * as contractField from '@wallet/core/contract/fields';
import { MAX_LENGTH } from '@wallet/core/limits';
import { z } from 'zod';
import { spellDate } from '../features/sheets/dates';
import type { ListedEntry } from '../features/payroll/roster';
import {
  goTo,
  idIn,
  orRetry,
  pageIn,
  type Pages,
  readInput,
  type Retry,
  retryOf,
  type Visit,
} from './context';
import { sendCsv } from './downloads';
import { type Html, html } from './html';
import {
  card,
  type Column,
  countText,
  field,
  notice,
  pager,
  postForm,
  sectionPage,
  submit,
  table,
} from './parts';
import { reviewByHand, reviewUpload, uploadCard } from './uploads';

/** The form's fields, under the headings that the template gives them. */
const PERSON_FIELDS = [
  {
    name: 'employeeId',
    heading: 'Employee ID',
    attributes: html`required maxlength="${MAX_LENGTH.employeeId}"`,
  },
  { name: 'dob', heading: 'Date of birth', attributes: html`type="date" required` },
  { name: 'name', heading: 'Name (optional)', attributes: html`maxlength="${MAX_LENGTH.personName}"` },
  { name: 'email', heading: 'E-mail (optional)', attributes: html`type="email"` },
  { name: 'phone', heading: 'Phone (optional)', attributes: html`type="tel"` },
  { name: 'state', heading: 'State (optional)', attributes: html`` },
  { name: 'country', heading: 'Country (optional)', attributes: html`` },
];

const DONE = {
  added: 'The employee is on the roster and can enroll.',
  removed: 'The employee was removed. Any wallet and its money stay theirs.',
  released: 'The claim was released. The entry can be claimed again.',
};

const personForm = z
  .record(z.string(), contractField.optionalText(MAX_LENGTH.email))
  .refine(({ employeeId, dob }) => employeeId && dob, 'Enter the employee ID and the date of birth.');
const rosterQuery = z.object({
  q: contractField.optionalText(MAX_LENGTH.personName).catch(''),
  done: z.enum(['added', 'removed', 'released']).optional().catch(undefined),
});

type Details = Partial<Record<'dob' | 'email' | 'phone' | 'state' | 'country', string | null | undefined>>;

export const DETAIL_COLUMNS: Column<Details>[] = [
  { heading: 'Date of birth', cell: ({ dob }) => dob && spellDate(dob), style: 'whole' },
  {
    heading: 'Must also match',
    cell: ({ email, phone, state, country }) => [email, phone, state ?? country].filter(Boolean).join(' · '),
    style: 'dim',
  },
];

const WALLET_COLUMN: Column<ListedEntry> = {
  heading: 'Wallet',
  style: 'whole',
  cell: ({ maskedWalletEmail }) =>
    maskedWalletEmail
      ? html`<span class="badge good">Enrolled</span> <span class="meta">${maskedWalletEmail}</span>`
      : html`<span class="badge dim">Not enrolled</span>`,
};

function addPage({ viewer }: Visit, retry?: Retry): Html {
  const person = retryOf(retry, 'person');
  const hint =
    'It needs a column of employee IDs and one of dates of birth. It adds and updates, and never removes anyone.';
  const personFields = html`${notice('bad', person.message)}
    <div class="fields">
      ${PERSON_FIELDS.map(({ heading, name, attributes }) => field(heading, name, person.values[name], attributes))}
    </div>
    <p class="meta">
      An e-mail, phone or residence given here must match what the employee enters to enroll.
    </p>
    ${submit('Add employee', 'Adding', 'quiet')}`;
  return sectionPage(
    viewer,
    'Roster',
    'Add employees',
    html`<div class="columns">
      ${uploadCard(viewer, 'roster', hint, retry)}
      ${card('One employee', postForm(viewer.csrfToken, '/admin/roster/add', personFields))}
    </div>`,
  );
}

export const rosterPages: Pages = {
  async 'GET /roster'({ payroll: { roster }, actor, viewer, request }) {
    const { q, done } = readInput(rosterQuery, request.query);
    const [entries, { enrolled, eligible }] = await Promise.all([
      roster.search(actor, q, pageIn(request)),
      roster.headCount(actor),
    ]);
    const list = table<ListedEntry>(
      entries.items,
      [
        {
          heading: 'Employee ID',
          cell: ({ id, employeeId }) => html`<a href="/admin/roster/${id}">${employeeId}</a>`,
          style: 'whole',
        },
        { heading: 'Name', cell: ({ name }) => name },
        ...DETAIL_COLUMNS,
        WALLET_COLUMN,
      ],
      q
        ? 'Nobody matches. Try part of a name, or the start of an ID.'
        : 'Nobody here yet. Add employees so that they can enroll.',
    );
    return sectionPage(
      viewer,
      'Roster',
      'Roster',
      html`${notice('good', done && DONE[done])}
        <div class="spread">
          <p class="dim">
            Only people on the roster can enroll and be paid. Open an entry to release or remove it.
          </p>
          <a class="button" href="/admin/roster/add">Add employees</a>
        </div>
        ${card(
          `${countText(enrolled)} of ${countText(eligible)} enrolled`,
          html`<form class="search" role="search">
              ${field('Name or employee ID', 'q', q, html`type="search" maxlength="${MAX_LENGTH.personName}"`)}
              <button class="quiet">Search</button>
            </form>
            ${list}${pager(entries, { q })}`,
        )}`,
    );
  },

  'GET /roster/template.csv': async ({ reply }) =>
    sendCsv(
      reply,
      'roster-template.csv',
      PERSON_FIELDS.map(({ heading }) => heading),
    ),

  'GET /roster/add': async (visit) => addPage(visit),

  'POST /roster/upload': (visit) => reviewUpload(visit, 'roster', (retry) => addPage(visit, retry)),

  'POST /roster/add': (visit) =>
    orRetry(
      visit,
      'person',
      (retry) => addPage(visit, retry),
      async () => {
        const typed = readInput(personForm, visit.request.body);
        const row = Object.fromEntries(
          PERSON_FIELDS.map(({ heading, name }) => [heading, typed[name] ?? '']),
        );
        const { summary, rows } = await reviewByHand(visit, 'roster', row);
        // An ID that is already on the roster changes that entry, which needs a look first.
        if (rows[0]?.outcome !== 'add') return goTo(visit.reply, `/imports/${summary.id}`);
        (await visit.payroll.commit({ actor: visit.actor, importId: summary.id })).unwrap();
        return goTo(
          visit.reply,
          `/roster?${new URLSearchParams({ done: 'added', q: rows[0].employeeId ?? '' })}`,
        );
      },
    ),

  async 'GET /roster/:id'({ payroll, actor, viewer, request }) {
    const entry = await payroll.roster.find(actor, idIn(request));
    const action = (title: string, path: string, effect: string): Html =>
      card(
        title,
        postForm(
          viewer.csrfToken,
          `/admin/roster/${entry.id}/${path}`,
          html`<p class="dim">${effect}</p>
            ${submit(title, 'Saving', 'danger')}`,
        ),
      );
    return sectionPage(
      viewer,
      'Roster',
      entry.name ?? entry.employeeId,
      html`${card(`Employee ${entry.employeeId}`, table([entry], [...DETAIL_COLUMNS, WALLET_COLUMN]))}
        <div class="columns">
          ${entry.claimedBy && action('Release claim', 'release', 'If the wrong person enrolled, this stops wages going to their wallet and lets the right person enroll. Wages already paid are not taken back.')}
          ${action('Remove from roster', 'remove', 'They can no longer enroll or be paid here, so post any last wages first. Any wallet and its money stay theirs.')}
        </div>`,
    );
  },

  async 'POST /roster/:id/release'({ payroll, actor, request, reply }) {
    await payroll.roster.release(actor, idIn(request));
    return goTo(reply, '/roster?done=released');
  },

  async 'POST /roster/:id/remove'({ payroll, actor, request, reply }) {
    await payroll.roster.remove(actor, idIn(request));
    return goTo(reply, '/roster?done=removed');
  },
};
