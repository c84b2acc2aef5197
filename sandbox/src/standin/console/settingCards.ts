import { type Html, html } from '@wallet/server/basics';
import { CATALOG } from '../catalog';
import { NETWORK_CONTROLS } from '../controlRoutes';
import type { Network } from '../payments';
import type { World } from '../world';
import { AMOUNT_INPUT, card, timeText } from './parts';

const OUTCOMES = {
  complete: 'Complete',
  reject: 'Reject',
  hold: 'Hold until settled here',
  silent: 'Complete, with no reply or notice',
  down: 'Network down',
};

const REASONS = { ACCOUNT_NOT_FOUND: 'Account not found', AMOUNT_REFUSED: 'Amount refused', OTHER: 'Other' };

const CLOCK_STEPS = {
  '31 seconds': 31,
  '1 hour': 3_600,
  '1 day': 86_400,
  '7 days': 7 * 86_400,
  '15 days': 15 * 86_400,
};

const NETWORK_TEXTS: Record<Network, [title: string, hint: string]> = {
  billers: ['Biller network', 'What happens to new bills. The usual delay is 2 seconds.'],
  partner: ['Partner wallet', 'Any valid Mexican number is a user, unless it ends in 0000.'],
};

function options(labels: Record<string, string>, chosen?: string): Html[] {
  return Object.entries(labels).map(
    ([value, label]) => html`<option value="${value}" ${value === chosen && 'selected'}>${label}</option>`,
  );
}

export function networkCard({ payments }: World, network: Network): Html {
  const { outcome, delayMs, reason } = payments.behaviours[network].get();
  return card(
    ...NETWORK_TEXTS[network],
    html`<form id="${network}" class="fields" data-call="PUT ${NETWORK_CONTROLS[network]}" data-live>
      <label class="wide">
        Outcome
        <select name="outcome">
          ${options(OUTCOMES, outcome)}
        </select>
      </label>
      <label class="wide">
        Delay in ms <input name="delayMs" type="number" min="0" value="${delayMs}" placeholder="Usual" />
      </label>
      <label class="wide">
        Reason, if rejected
        <select name="reason">
          ${options(REASONS, reason)}
        </select>
      </label>
      <button class="wide">Save</button>
    </form>`,
  );
}

export function ratesCard({ rates: { settings } }: World): Html {
  const fields = Object.entries(settings.rates).map(
    ([code, rate]) =>
      html`<label>
        ${code}<input name="rates.${code}" value="${rate}" inputmode="decimal" data-nullable />
      </label>`,
  );
  return card(
    'Rates per USD',
    'The wallet takes a jump of more than 25% for a faulty source.',
    html`<form id="rates" class="fields" data-call="PUT /control/rates" data-live>
      ${fields}
      <label> Add a currency <input name="newCode" pattern="[A-Za-z]{3}" placeholder="JPY" /> </label>
      <label> Its rate <input name="newRate" inputmode="decimal" placeholder="150.00" /> </label>
      <label class="check">
        <input type="checkbox" name="drift" ${settings.drift && 'checked'} /> Let rates wander
      </label>
      <label class="check">
        <input type="checkbox" name="down" ${settings.down && 'checked'} /> Source down
      </label>
      <button class="wide">Save</button>
    </form>`,
  );
}

export function dueCard(): Html {
  const billers = Object.fromEntries(CATALOG.map(({ id, country, name }) => [id, `${country} · ${name}`]));
  return card(
    'Amount due',
    'Until set here, most accounts owe something. Numbers that end in 88 owe nothing, and those in 99 are unknown.',
    html`<form class="fields" data-call="PUT /control/due">
      <label class="wide">
        Biller
        <select name="billerId">
          ${options(billers, 'mx-cfe')}
        </select>
      </label>
      <label class="wide"> Account number <input name="accountNumber" inputmode="numeric" required /> </label>
      <label> Amount <input ${AMOUNT_INPUT} placeholder="Unknown" data-nullable /> </label>
      <label> Due date <input name="dueDate" type="date" /> </label>
      <label class="check wide">
        <input type="checkbox" name="lagging" /> Slow biller: still shows the amount after it is paid
      </label>
      <button class="wide">Save</button>
    </form>`,
  );
}

export function clockCard({ clock }: World): Html {
  return card(
    'Clock',
    'Moves forward for good, here and in the wallet.',
    html`<p id="time" class="code" data-live>${timeText(clock.now())}</p>
      <form class="fields" data-call="POST /control/clock">
        ${Object.entries(CLOCK_STEPS).map(
          ([label, seconds]) =>
            html`<button class="quiet" name="advanceSeconds" value="${seconds}" data-number>
              + ${label}
            </button>`,
        )}
      </form>`,
  );
}
