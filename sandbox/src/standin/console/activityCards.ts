import { type Html, html } from '@wallet/server/basics';
import { billerWithId } from '../catalog';
import type { ListedPayment } from '../payments';
import type { World } from '../world';
import { card, liveTable, money, SHOWN_ROWS, statusCell, stepButton, timeText } from './parts';

const PAYMENT_STEPS: Partial<Record<ListedPayment['status'], string[]>> = {
  pending: ['Complete', 'Reject', 'Return'],
  completed: ['Return'],
};

export function mailboxCard({ mailbox }: World): Html {
  const letters = mailbox
    .list()
    .slice(0, SHOWN_ROWS)
    .map(
      ({ to, subject, text, code, at }) =>
        html`<div class="letter">
          <div class="spread"><strong>${to}</strong><span class="code">${code}</span></div>
          <details>
            <summary>${subject} · ${timeText(at)}</summary>
            <pre>${text}</pre>
          </details>
        </div>`,
    );
  return card(
    'Mailbox',
    'Every e-mail lands here, sign-in codes too.',
    html`<div id="mail" class="scroll" data-live>
      ${letters.length > 0 ? letters : html`<p class="dim">No mail yet. Ask for a sign-in code in the app.</p>`}
    </div>`,
  );
}

function paymentRow(payment: ListedPayment): Html {
  const { destination, reference, status } = payment;
  const payee =
    'billerId' in destination
      ? `${billerWithId(destination.billerId)?.name ?? destination.billerId} ••${destination.accountNumber.slice(-4)}`
      : 'Partner wallet';
  return html`<tr>
    <td>
      <strong>${payee}</strong>
      <div class="meta">${reference}</div>
      ${payment.confirmation && html`<div class="meta">Confirmation ${payment.confirmation}</div>`}
    </td>
    <td class="amount">${money(payment.amountMinor, payment.currency)}</td>
    ${statusCell(payment)}
    <td>
      <form class="row actions">
        ${status === 'completed' && html`<label class="check"><input type="checkbox" name="silent" /> No notice</label>`}
        ${PAYMENT_STEPS[status]?.map((step) => stepButton(step, 'payments', reference))}
      </form>
    </td>
  </tr>`;
}

export function paymentsCard({ payments }: World): Html {
  return card(
    'Payments',
    'The latest bills and transfers to Mexico, as the networks see them. Choose “Hold” to settle new ones here.',
    liveTable(
      'payments',
      ['To', 'Amount', 'Status'],
      payments.list().slice(0, SHOWN_ROWS).map(paymentRow),
      'No payments yet. Pay a bill in the app.',
    ),
  );
}
