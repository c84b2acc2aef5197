import { dollars, timeText } from '../features/payroll/wording';
import { pageIn, type Pages } from './context';
import { html } from './html';
import { badge, card, figures, pager, sectionPage, table } from './parts';
import { RUN_COLUMNS } from './runs';

export const fundingPage: Pages = {
  async 'GET /funding'({ payroll: { reports }, actor, viewer, request, settings }) {
    const page = pageIn(request);
    const [{ code }, { paidInMinor, takenMinor }, leftMinor, fundings, runs] = await Promise.all([
      reports.employer(actor),
      reports.fundingTotals(actor),
      reports.funding(actor),
      reports.fundings(actor, page),
      reports.runs(actor, page),
    ]);
    const { operator, fundingInstructions } = settings;
    const bank = fundingInstructions ?? `Ask ${operator.name} for its bank details.`;
    const howToSend = html`<p class="lines">${bank}</p>
      <p class="dim">
        Send US dollars by bank transfer, with your employer code, ${code}, in the memo. It shows here once
        ${operator.name} has recorded it, so send it some days before the pay date. Questions:
        ${operator.contact}
      </p>`;
    const cameIn = table(
      fundings.items,
      [
        { heading: 'Recorded', cell: ({ createdAt }) => timeText(createdAt), style: 'whole' },
        { heading: "Bank's reference", cell: ({ reference }) => reference, style: 'dim' },
        {
          heading: 'Note',
          cell: ({ reversed, amountMinor }) =>
            reversed ? badge('dim', 'Reversed: does not count') : amountMinor < 0n ? 'Paid back to you' : '',
        },
        { heading: 'Amount', cell: ({ amountMinor }) => dollars(amountMinor), style: 'amount' },
      ],
      page === 1 ? 'Nothing has come in yet.' : 'Nothing earlier.',
    );
    const taken = table(
      runs.items,
      [
        ...RUN_COLUMNS,
        {
          heading: 'Taken on',
          cell: ({ committedAt }) => committedAt && timeText(committedAt),
          style: 'dim',
        },
        {
          heading: 'Came back',
          cell: ({ returnedMinor }) => (returnedMinor ? dollars(returnedMinor) : ''),
          style: 'amount',
        },
        { heading: 'Took', cell: ({ totalMinor }) => dollars(totalMinor), style: 'amount' },
      ],
      page === 1 ? 'No runs yet.' : 'No earlier runs.',
    );
    return sectionPage(
      viewer,
      'Funding',
      'Funding',
      html`${figures([
        { label: 'Funding left', value: dollars(leftMinor), hint: 'Free for the next run' },
        { label: 'Came in', value: dollars(paidInMinor), hint: 'Less what was paid back to you' },
        { label: 'Runs took', value: dollars(takenMinor), hint: 'Scheduled ones too, less what came back' },
      ])}
      ${card('How to send more', howToSend)}${card('What came in', cameIn)}${card('What each run took', taken)}
      ${pager({ ...runs, hasMore: runs.hasMore || fundings.hasMore }, '/admin/funding')}`,
    );
  },
};
