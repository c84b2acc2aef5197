import { PAGE_CSS } from '@wallet/server/basics';

export const CONSOLE_CSS = `${PAGE_CSS}
.fields { display: grid; gap: 8px; align-items: end; grid-template-columns: repeat(auto-fit, minmax(120px, 1fr)); }
.fields .wide { grid-column: 1 / -1; }
.scroll { max-height: 420px; overflow-y: auto; }
.letter { display: grid; gap: 2px; padding: 10px 0; border-top: 1px solid var(--line); }
.letter summary { cursor: pointer; color: var(--dim); }
.letter pre { margin: 8px 0 0; font: inherit; white-space: pre-wrap; }
.code { font-size: 20px; font-weight: 800; font-variant-numeric: tabular-nums; user-select: all; }
.actions { flex-wrap: nowrap; justify-content: flex-end; }
.actions input:not([type='checkbox']) { width: 88px; }
.actions .check { white-space: nowrap; }
.actions button { padding: 0 14px; }
#outcome { position: fixed; bottom: 16px; left: 50%; translate: -50%; width: max-content; max-width: 90vw; white-space: pre-line; }
#outcome:empty { opacity: 0; pointer-events: none; }
`;

/** Sends each form to its control as JSON, and keeps the parts marked `data-live` up to date. */
export const CONSOLE_SCRIPT = String.raw`
const outcome = document.getElementById('outcome');
const shown = new Map([...document.querySelectorAll('[data-live]')].map((part) => [part.id, part.innerHTML]));
let outcomeTimer;

function say(text, tone) {
  outcome.textContent = text;
  outcome.className = 'notice ' + tone;
  clearTimeout(outcomeTimer);
  outcomeTimer = setTimeout(() => (outcome.textContent = ''), 6000);
}

function valueOf(field) {
  const text = field.value.trim();
  if (field.type === 'checkbox') return field.checked;
  if (text === '') return 'nullable' in field.dataset ? null : undefined;
  if (field.name === 'amountMinor') {
    const [whole, cents = ''] = text.split('.');
    return Number(whole + cents.padEnd(2, '0'));
  }
  return field.type === 'number' || 'number' in field.dataset ? Number(text) : text;
}

function bodyOf(form, button) {
  const body = {};
  for (const field of [...form.querySelectorAll('input, select'), button]) {
    if (field.name === 'newCode' && field.value) {
      body.rates = { ...body.rates, [field.value.toUpperCase()]: form.elements.newRate.value.trim() };
    } else if (field.name.startsWith('rates.')) {
      body.rates = { ...body.rates, [field.name.slice(6)]: valueOf(field) };
    } else if (field.name && !field.name.startsWith('new')) {
      body[field.name] = valueOf(field);
    }
  }
  return body;
}

async function refresh() {
  const page = new DOMParser().parseFromString(await (await fetch('/')).text(), 'text/html');
  for (const fresh of page.querySelectorAll('[data-live]')) {
    if (shown.get(fresh.id) === fresh.innerHTML) continue;
    shown.set(fresh.id, fresh.innerHTML);
    const part = document.getElementById(fresh.id);
    const chosen = part.value;
    part.innerHTML = fresh.innerHTML;
    if (chosen) part.value = chosen;
  }
}

function showStopped() {
  say('The sandbox does not answer. Start it again with npm start.', 'bad');
}

document.addEventListener('submit', (event) => {
  event.preventDefault();
  const { target: form, submitter: button } = event;
  const [method, path] = (button.dataset.call ?? form.dataset.call).split(' ');
  button.disabled = true;
  fetch(path, { method, headers: { 'content-type': 'application/json' }, body: JSON.stringify(bodyOf(form, button)) })
    .then(async (response) => {
      const reply = await response.json();
      if (!response.ok) say(reply.message, 'bad');
      else if (reply.approved === false) say('Declined: ' + reply.reason, 'warn');
      else if (reply.delivered === false) say('Done, but the wallet server did not take the notice. It will be sent again.', 'warn');
      else say(reply.approved ? 'Approved' : 'Done', 'good');
      await refresh();
    })
    .catch(showStopped)
    .finally(() => (button.disabled = false));
});

setInterval(() => document.hidden || refresh().catch(showStopped), 1500);
`;
