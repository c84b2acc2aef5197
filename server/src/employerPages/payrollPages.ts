import * as contractField from '@wallet/core/contract/fields';
import { MAX_LENGTH } from '@wallet/core/limits';
import { decimalText, USD } from '@wallet/core/money';
import { readTypedAmount } from '@wallet/core/typedAmount';
import { z } from 'zod';
import { spellDate } from '../features/sheets/dates';
import type { RunSummary } from '../features/payroll/reports';
import { Refusal } from '../refusal';
import { goTo, orRetry, pageIn, type Pages, readInput, type Retry, retryOf, type Visit } from './context';
import { sendCsv } from './downloads';
import { type Html, html } from './html';
import {
  card,
  countText,
  dollars,
  field,
  notice,
  pager,
  postForm,
  sectionPage,
  submit,
  table,
  timeText,
} from './parts';
import { payDateField, payDateInput, reviewByHand, reviewUpload, uploadCard } from './uploads';

const depositForm = z.object({
  employeeId: contractField.text(MAX_LENGTH.employeeId),
  amount: z.string(),
  payDate: payDateInput,
});

export function runsTable(runs: RunSummary[]): Html {
  return table(
    runs,
    [
      {
        heading: 'Pay date',
        cell: (run) => html`<a href="/admin/imports/${run.id}">${spellDate(run.payDate ?? '')}</a>`,
        style: 'whole',
      },
      { heading: 'File', cell: (run) => run.fileName, style: 'dim' },
      {
        heading: 'Posted',
        cell: (run) => run.committedAt && `${timeText(run.committedAt)} by ${run.committedBy}`,
        style: 'dim',
      },
      { heading: 'Payments', cell: (run) => countText(run.rowCount), style: 'amount' },
      { heading: 'Total', cell: (run) => dollars(run.totalMinor), style: 'amount' },
    ],
    'No runs yet. Add your employees to the roster, then upload a payroll file.',
  );
}

async function payrollPage({ payroll, actor, viewer, request }: Visit, retry?: Retry): Promise<Html> {
  const runs = await payroll.reports.runs(actor, pageIn(request));
  const deposit = retryOf(retry, 'deposit');
  const depositFields = html`${notice('bad', deposit.message)}
  ${field('Employee ID', 'employeeId', deposit.values.employeeId, html`required maxlength="${MAX_LENGTH.employeeId}"`)}
  ${field('Net pay (USD)', 'amount', deposit.values.amount, html`inputmode="decimal" required`)}
  ${payDateField(deposit.values.payDate)}${submit('Review deposit', 'Checking', 'quiet')}`;
  return sectionPage(
    viewer,
    'Payroll',
    'Payroll',
    html`<div class="columns">
        ${uploadCard(viewer, 'payroll', 'It needs a column of employee IDs and one of net pay, in USD.', retry)}
        ${card('One deposit', postForm(viewer.csrfToken, '/admin/payroll/deposit', depositFields))}
      </div>
      ${card('Runs', html`${runsTable(runs.items)}${pager(runs)}`)}`,
  );
}

export const payrollPages: Pages = {
  'GET /payroll': (visit) => payrollPage(visit),

  'GET /payroll/template.csv': async ({ reply }) =>
    sendCsv(reply, 'payroll-template.csv', ['Employee ID', 'Name', 'Net Pay']),

  'POST /payroll/upload': (visit) => reviewUpload(visit, 'payroll', (retry) => payrollPage(visit, retry)),

  'POST /payroll/deposit': (visit) =>
    orRetry(
      visit,
      'deposit',
      (retry) => payrollPage(visit, retry),
      async () => {
        const { employeeId, amount, payDate } = readInput(depositForm, visit.request.body);
        const typed = readTypedAmount(amount, USD, '.');
        if ('problem' in typed || typed.amountMinor === 0n) {
          throw new Refusal('VALIDATION', 'Enter the net pay as an amount above zero, such as 1234.56.');
        }
        const row = { 'Employee ID': employeeId, 'Net Pay': decimalText(typed.amountMinor, USD.decimals) };
        return goTo(
          visit.reply,
          `/imports/${(await reviewByHand(visit, 'payroll', row, payDate)).summary.id}`,
        );
      },
    ),
};
