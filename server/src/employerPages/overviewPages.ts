import { countOf, countText, dollars, timeText } from '../features/payroll/wording';
import { type Pages, pageIn } from './context';
import { html } from './html';
import { card, figures, notice, pager, sectionPage, table } from './parts';
import { runsTable } from './runs';

const LATEST_RUNS = 5;

export const overviewPages: Pages = {
  async 'GET /'({ payroll: { reports, roster }, actor, viewer }) {
    const [employer, fundingMinor, { all: eligible, notEnrolled, disputed }, runs] = await Promise.all([
      reports.employer(actor),
      reports.funding(actor),
      roster.headCount(actor),
      reports.runs(actor, 1),
    ]);
    return sectionPage(
      viewer,
      'Overview',
      employer.name,
      html`${notice('warn', !employer.contractActive && 'Your contract has ended. Nobody can enroll, and no payroll can be posted.')}
        ${
          disputed > 0 &&
          html`<div class="notice bad" role="alert">
            <p>
              Two people claim to be the same employee, and wages may be skipped.
              <a href="/admin/roster?show=disputed">Settle ${countOf(disputed, 'disputed claim')}</a>
            </p>
          </div>`
        }
        ${figures([
          { label: 'Funding left', value: dollars(fundingMinor), hint: 'Each run draws on it.' },
          {
            label: 'Enrolled',
            value: `${countText(eligible - notEnrolled)} of ${countText(eligible)}`,
            hint: 'Employees on the roster who have a wallet.',
          },
          { label: 'Employer code', value: employer.code, hint: 'Employees enter it in the app to enroll.' },
        ])}
        <div class="row">
          <a class="button ${eligible === 0 && 'quiet'}" href="/admin/payroll">Run payroll</a>
          <a class="button ${eligible > 0 && 'quiet'}" href="/admin/roster/add">Add employees</a>
          <a class="button quiet" href="/admin/roster/sheet">Print how to enroll</a>
        </div>
        ${card('Latest runs', runsTable(runs.items.slice(0, LATEST_RUNS)), { label: 'See all', href: '/admin/payroll' })}`,
    );
  },

  async 'GET /log'({ payroll, actor, viewer, request }) {
    const actions = await payroll.reports.actions(actor, pageIn(request));
    const list = table(
      actions.items,
      [
        { heading: 'When', cell: ({ createdAt }) => timeText(createdAt), style: 'whole' },
        { heading: 'Who', cell: ({ administratorEmail }) => administratorEmail, style: 'dim' },
        {
          heading: 'What',
          cell: ({ description, importId }) =>
            importId ? html`<a href="/admin/imports/${importId}">${description}</a>` : description,
        },
      ],
      'Nothing yet. Every run and every change to the roster is listed here.',
    );
    return sectionPage(
      viewer,
      'Log',
      'Log',
      card('Who did what', html`${list}${pager(actions, '/admin/log')}`),
    );
  },
};
