import * as contractField from '@wallet/core/contract/fields';
import { MAX_LENGTH } from '@wallet/core/limits';
import { z } from 'zod';
import type { ListedEntry, Roster, RosterFilter } from '../features/payroll/roster';
import type { Actor } from '../features/payroll/tables';
import { countText } from '../features/payroll/wording';
import { goTo, orRetry, pageIn, type Pages, readInput, type Retry, retryOf, type Visit } from './context';
import { type CsvRow, sendCsv } from './downloads';
import { DETAIL_COLUMNS, WALLET_COLUMN } from './entryParts';
import { type Html, html } from './html';
import { card, field, notice, pager, pill, postForm, sectionPage, submit, table } from './parts';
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
};

const FILTERS: Record<RosterFilter, { label: string; whenEmpty: string }> = {
  all: { label: 'Everyone', whenEmpty: 'Nobody here yet. Add employees so that they can enroll.' },
  notEnrolled: { label: 'Not enrolled', whenEmpty: 'Everyone on the roster has enrolled.' },
  disputed: { label: 'Disputed', whenEmpty: 'No claim is disputed.' },
};

const personForm = z
  .record(z.string(), contractField.optionalText(MAX_LENGTH.email))
  .refine(({ employeeId, dob }) => employeeId && dob, 'Enter the employee ID and the date of birth.');
const rosterQuery = z.object({
  q: contractField.pasted(MAX_LENGTH.personName).catch(''),
  show: z.enum(['all', 'notEnrolled', 'disputed']).catch('all'),
  done: z.enum(['added', 'removed']).optional().catch(undefined),
});

async function* notEnrolledRows(roster: Roster, actor: Actor): AsyncGenerator<CsvRow[]> {
  for await (const entries of roster.notEnrolled(actor))
    yield entries.map(({ employeeId, name, email, phone }) => [employeeId, name, email, phone]);
}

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
    const { q, show, done } = readInput(rosterQuery, request.query);
    const [entries, counts] = await Promise.all([
      roster.search(actor, q, pageIn(request), show),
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
      q ? 'Nobody matches. Try part of a name, or the start of an ID.' : FILTERS[show].whenEmpty,
    );
    const filters = (Object.keys(FILTERS) as RosterFilter[])
      .filter((filter) => filter !== 'disputed' || counts.disputed > 0)
      .map((filter) =>
        pill(
          `${FILTERS[filter].label} · ${countText(counts[filter])}`,
          `/admin/roster?show=${filter}`,
          filter === show,
        ),
      );
    return sectionPage(
      viewer,
      'Roster',
      'Roster',
      html`${notice('good', done && DONE[done])}
        <div class="spread">
          <p class="dim">
            Only people on the roster can enroll and be paid. Open an entry for its payments, or to release or
            remove it.
          </p>
          <div class="row">
            <a class="button" href="/admin/roster/add">Add employees</a
            ><a class="button quiet" href="/admin/roster/sheet">Print how to enroll</a>
          </div>
        </div>
        ${card(
          `${countText(counts.all - counts.notEnrolled)} of ${countText(counts.all)} enrolled`,
          html`<nav class="row" aria-label="Filter">${filters}</nav>
            <form class="search" role="search" action="/admin/roster">
              <input type="hidden" name="show" value="${show}" />
              ${field('Name or employee ID', 'q', q, html`type="search" maxlength="${MAX_LENGTH.personName}"`)}
              <button class="quiet">Search</button>
            </form>
            ${list}${pager(entries, '/admin/roster', { q, show })}`,
          counts.notEnrolled > 0
            ? { label: 'Download who has not enrolled', href: '/admin/roster/not-enrolled.csv' }
            : undefined,
        )}`,
    );
  },

  'GET /roster/template.csv': async ({ reply }) =>
    sendCsv(
      reply,
      'roster-template.csv',
      PERSON_FIELDS.map(({ heading }) => heading),
    ),

  'GET /roster/not-enrolled.csv': async ({ payroll, actor, reply }) =>
    sendCsv(
      reply,
      'not-enrolled.csv',
      ['Employee ID', 'Name', 'E-mail', 'Phone'],
      notEnrolledRows(payroll.roster, actor),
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
        const { summary, counts } = await reviewByHand(visit, 'roster', row);
        // An ID that is already on the roster changes that entry, which needs a look first.
        if (!counts.add) return goTo(visit.reply, `/imports/${summary.id}`);
        (await visit.payroll.commit({ actor: visit.actor, importId: summary.id })).unwrap();
        return goTo(
          visit.reply,
          `/roster?${new URLSearchParams({ done: 'added', q: typed.employeeId ?? '' })}`,
        );
      },
    ),
};
