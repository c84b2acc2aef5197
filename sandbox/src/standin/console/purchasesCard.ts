import { type Html, html } from '@wallet/server/basics';
import type { Purchase } from '../purchases';
import type { World } from '../world';
import { AMOUNT_INPUT, card, liveTable, money, SHOWN_ROWS, statusCell, stepButton } from './parts';

const SHOWN_CARDS = 200;

function stepsOf({ status, parts }: Purchase): string[] {
  if (status === 'approved') return ['Settle', 'Void'];
  if (status === 'settled') return parts ? ['Settle', 'Void', 'Refund'] : ['Refund'];
  return status === 'asking' ? [] : ['Settle'];
}

function purchaseRow(purchase: Purchase): Html {
  const { amountMinor, settledMinor, refundedMinor, reference } = purchase;
  const steps = stepsOf(purchase);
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
        ${steps.includes('Settle') && html`<input name="settlementId" aria-label="Part, if one of several" placeholder="Part id" />`}
        ${steps.length > 0 && html`<input ${AMOUNT_INPUT} aria-label="Amount, if not all" placeholder="All" />`}
        ${steps.map((step) => stepButton(step, 'purchases', reference))}
      </form>
    </td>
  </tr>`;
}

export function purchasesCard({ cards, purchases }: World): Html {
  const options = cards
    .list()
    .slice(0, SHOWN_CARDS)
    .map(
      ({ issuerRef, last4, closed }) =>
        html`<option value="${issuerRef}">•••• ${last4}${closed && ', closed'}</option>`,
    );
  return card(
    'Card purchases',
    'The app’s Card tab shows a card’s last four digits. A purchase can settle for any amount, also after a void; each new part id is a further part.',
    html`<form class="fields" data-call="POST /control/purchases">
        <label>
          Card
          <select id="cards" name="issuerRef" required data-live>
            ${options}
          </select>
        </label>
        <label> Merchant <input name="merchant" value="Grocery store" required /> </label>
        <label> Amount in USD <input ${AMOUNT_INPUT} value="41.20" required /> </label>
        <label class="check"><input type="checkbox" name="forced" /> Settle without asking</label>
        <button>Try purchase</button>
      </form>
      ${liveTable(
        'purchases',
        ['Merchant', 'Amount', 'Status'],
        purchases.list().slice(0, SHOWN_ROWS).map(purchaseRow),
        'No purchases yet.',
      )}
      <form id="issuer" class="row" data-call="PUT /control/issuer" data-live>
        <label class="check">
          <input type="checkbox" name="down" ${cards.down && 'checked'} /> Issuer down: it links, shows and
          replaces no card
        </label>
        <button class="quiet">Save</button>
      </form>`,
  );
}
