import { moneyText } from '@wallet/core/money';
import { type Html, html } from '@wallet/server/basics';

export const SHOWN_ROWS = 25;

const TONES: Record<string, string> = {
  completed: 'good',
  settled: 'good',
  pending: 'warn',
  approved: 'warn',
  asking: 'warn',
  rejected: 'bad',
  declined: 'bad',
  returned: 'bad',
};

export function card(title: string, hint: Html | string, content: Html): Html {
  return html`<section class="card">
    <div>
      <h2>${title}</h2>
      <p class="meta">${hint}</p>
    </div>
    ${content}
  </section>`;
}

/** A table that the page's script keeps up to date. */
export function liveTable(id: string, headings: string[], rows: Html[], whenEmpty: string): Html {
  const table = html`<table>
    <tr>
      ${headings.map((heading) => html`<th scope="col" class="${heading === 'Amount' && 'amount'}">${heading}</th>`)}
      <th class="amount" scope="col">Next step</th>
    </tr>
    ${rows}
  </table>`;
  return html`<div id="${id}" class="scroll" data-live>
    ${rows.length > 0 ? table : html`<p class="dim">${whenEmpty}</p>`}
  </div>`;
}

export function statusCell({ status, reason }: { status: string; reason?: string }): Html {
  return html`<td>
    <span class="badge ${TONES[status] ?? 'dim'}">${status}</span>
    <div class="meta">${reason}</div>
  </td>`;
}

/** Every sample biller, the partner and the card use two decimals. */
export function money(amountMinor: number, code: string): string {
  return moneyText(amountMinor, { code, decimals: 2 });
}

/** What makes a text input take an amount such as 41.20. */
export const AMOUNT_INPUT = html`name="amountMinor" inputmode="decimal" pattern="[0-9]{1,11}([.][0-9]{1,2})?"
title="An amount such as 41.20"`;

export function stepButton(label: string, collection: string, reference: string): Html {
  const path = `/control/${collection}/${encodeURIComponent(reference)}/${label.toLowerCase()}`;
  return html`<button class="quiet" data-call="POST ${path}">${label}</button>`;
}

export function timeText(time: Date | string): string {
  return `${new Date(time).toISOString().slice(0, 19).replace('T', ' ')} UTC`;
}
