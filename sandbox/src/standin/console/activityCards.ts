import { type Html, html } from '@wallet/server/basics';
import { billerWithId } from '../catalog';
import type { ListedPayment } from '../payments';
import type { Purchase } from '../purchases';
import type { World } from '../world';
import { AMOUNT_INPUT, card, liveTable, money, SHOWN_ROWS, statusCell, stepButton, timeText } from './parts';

const SHOWN_CARDS = 200;

const PAYMENT_STEPS: Partial<Record<ListedPayment['status'], string[]>> = {
  pending: ['Complete', 'Reject', 'Return'],
  completed: ['Return'],
};

const PURCHASE_STEPS: Partial<Record<Purchase['status'], string[]>> = {
  approved: ['Settle', 'Void'],
  settled: ['Refund'],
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
    </td>
    <td class="amount">${money(payment.amountMinor, payment.currency)}</td>
    ${statusCell(payment)}
    <td>
      <form class="row actions">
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

function purchaseRow(purchase: Purchase): Html {
  const { amountMinor, settledMinor, refundedMinor, reference, status } = purchase;
  const steps = refundedMinor && refundedMinor === settledMinor ? undefined : PURCHASE_STEPS[status];
  return html`<tr>
    <td>
      <strong>${purchase.merchant}</strong>
      <div class="meta">${reference}</div>
    </td>
    <td class="amount">
      ${money(settledMinor ?? amountMinor, 'USD')}
      <div class="meta">${refundedMinor && `${money(refundedMinor, 'USD')} refunded`}</div>
    </td>
    ${statusCell(purchase)}
    <td>
      <form class="row actions">
        ${steps && html`<input ${AMOUNT_INPUT} aria-label="Amount, if not all" placeholder="All" />`}
        ${steps?.map((step) => stepButton(step, 'purchases', reference))}
      </form>
    </td>
  </tr>`;
}

export function purchasesCard({ cards, purchases }: World): Html {
  const options = cards
    .list()
    .slice(0, SHOWN_CARDS)
    .map(({ issuerRef, last4 }) => html`<option value="${issuerRef}">•••• ${last4}</option>`);
  return card(
    'Card purchases',
    'A card is issued when someone enrolls. The app’s Card tab shows its last four digits.',
    html`<form class="fields" data-call="POST /control/purchases">
        <label>
          Card
          <select id="cards" name="issuerRef" required data-live>
            ${options}
          </select>
        </label>
        <label> Merchant <input name="merchant" value="Grocery store" required /> </label>
        <label> Amount in USD <input ${AMOUNT_INPUT} value="41.20" required /> </label>
        <button>Try purchase</button>
      </form>
      ${liveTable(
        'purchases',
        ['Merchant', 'Amount', 'Status'],
        purchases.list().slice(0, SHOWN_ROWS).map(purchaseRow),
        'No purchases yet.',
      )}`,
  );
}
