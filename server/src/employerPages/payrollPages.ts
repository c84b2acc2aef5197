import * as contractField from '@wallet/core/contract/fields';
import { MAX_LENGTH } from '@wallet/core/limits';
import { decimalText, USD } from '@wallet/core/money';
import { readTypedAmount } from '@wallet/core/typedAmount';
import { z } from 'zod';
import { Refusal } from '../refusal';
import { goTo, orRetry, pageIn, type Pages, readInput, type Retry, retryOf, type Visit } from './context';
import { sendCsv } from './downloads';
import { type Html, html } from './html';
import { card, field, notice, pager, postForm, sectionPage, submit } from './parts';
import { runsTable } from './runs';
import { payDateField, payDateInput, reviewByHand, reviewUpload, uploadCard } from './uploads';

const depositForm = z.object({
  employeeId: contractField.pasted(MAX_LENGTH.employeeId),
  amount: z.string(),
  payDate: payDateInput,
});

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
        ${uploadCard(viewer, 'payroll', 'It needs a column of net pay in USD, and one of employee IDs or full names.', retry)}
        ${card('One deposit', postForm(viewer.csrfToken, '/admin/payroll/deposit', depositFields))}
      </div>
      ${card('Runs', html`${runsTable(runs.items)}${pager(runs, '/admin/payroll')}`)}`,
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
        if ('problem' in typed && typed.named)
          throw new Refusal('VALIDATION', `That amount is in ${typed.named}. Wages are paid in US dollars.`);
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
