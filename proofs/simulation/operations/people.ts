import { assertHas, type Refusals } from '../caller';
import type { Group } from '../group';
import { DAY } from '../model/calendar';
import { type Code, inDollarsRoundedUp, wholeUnit } from '../model/prices';
import type { Request, Wallet } from '../model/wallet';

const DAILY_CAP_MINOR = 2500_00;
const KEPT_REQUESTS = 6;
const STATUS_AFTER = { pay: 'paid', decline: 'declined', cancel: 'cancelled' } as const;

type Payment = Pick<Request, 'payer' | 'amountMinor' | 'currency'>;

function refusalsToPay({ weather }: Group, { payer, amountMinor, currency }: Payment): Refusals {
  const worth = inDollarsRoundedUp(weather.feed, currency, amountMinor);
  return {
    P2P_BLOCKED: payer.gated,
    WALLET_HELD: payer.held,
    RATES_UNAVAILABLE: worth === undefined,
    INSUFFICIENT_FUNDS: payer.heldIn(currency) < amountMinor,
    'LIMIT dailyCap': payer.sentOn(weather.day) + (worth ?? 0) > DAILY_CAP_MINOR,
  };
}

function move({ weather }: Group, { payer, amountMinor, currency }: Payment, receiver: Wallet): void {
  payer.countSent(weather.day, inDollarsRoundedUp(weather.feed, currency, amountMinor) ?? NaN);
  payer.balanceIn(currency).balanceMinor -= amountMinor;
  receiver.balanceIn(currency).balanceMinor += amountMinor;
  payer.record('p2p_out', amountMinor, currency);
  receiver.record('p2p_in', amountMinor, currency);
}

function anyPayment(group: Group, payer: Wallet): Payment {
  const { currency } = group.anyAccount(payer);
  const capLeft = currency === 'USD' ? DAILY_CAP_MINOR - payer.sentOn(group.weather.day) : Infinity;
  return { payer, currency, amountMinor: group.amountUpTo(Math.min(payer.heldIn(currency), capLeft)) };
}

/** How `user` names `other`, who is now and then nobody or the user. */
function addressing(
  { random }: Group,
  user: Wallet,
  other: Wallet,
  { amountMinor, currency }: { amountMinor: number; currency: Code },
): { body: object; refusals: Refusals } {
  const RECIPIENT_NOT_FOUND = random.percent(2);
  const to = RECIPIENT_NOT_FOUND
    ? 'nobody@nowhere.example'
    : random.oneOf([other.phone, other.email.toUpperCase()]);
  return {
    body: { to, amountMinor, currency },
    refusals: {
      RECIPIENT_NOT_FOUND,
      P2P_BLOCKED: user.gated,
      'VALIDATION self': other === user && !RECIPIENT_NOT_FOUND,
      'LIMIT minimum': amountMinor < wholeUnit(currency),
    },
  };
}

function anyPair(group: Group): [Wallet, Wallet] {
  const [one, other] = [group.anyWallet(), group.anyWallet()];
  return one !== other || group.random.percent(10) ? [one, other] : anyPair(group);
}

export async function sendMoney(group: Group): Promise<void> {
  const [payer, receiver] = anyPair(group);
  const payment = anyPayment(group, payer);
  const { body, refusals } = addressing(group, payer, receiver, payment);
  const sent = await group.caller.write(
    payer,
    'POST /transfers',
    { body },
    { ...refusals, ...refusalsToPay(group, payment) },
  );
  if (!sent) return;
  assertHas(sent, { status: 'completed', amountMinor: payment.amountMinor, feeMinor: 0 });
  move(group, payment, receiver);
}

export async function requestMoney(group: Group): Promise<void> {
  const { caller, weather } = group;
  const [asker, payer] = anyPair(group);
  const payment = anyPayment(group, payer);
  const { body, refusals } = addressing(group, asker, payer, payment);
  const isOpen = ({ answered, expiresAt }: Request): boolean => !answered && weather.now < expiresAt;
  group.requests = group.requests.filter(
    (request, index, all) => isOpen(request) || index >= all.length - KEPT_REQUESTS,
  );
  const open = group.requests.filter((request) => request.asker === asker && isOpen(request));
  const asked = await caller.write(
    asker,
    'POST /requests',
    { body },
    { ...refusals, 'LIMIT openRequests': open.length >= 50 },
  );
  if (asked) group.requests.push({ ...payment, id: asked.id, asker, expiresAt: weather.now + 14 * DAY });
}

export async function answerRequest(group: Group): Promise<void> {
  const { caller, random, weather, requests } = group;
  const request = random.oneOf(random.percent(80) ? requests.filter(({ answered }) => !answered) : requests);
  if (!request) return;
  const action = random.oneOf(['pay', 'pay', 'pay', 'decline', 'cancel']);
  const entitled = action === 'cancel' ? request.asker : request.payer;
  const actor = random.percent(92) ? entitled : group.anyWallet();
  const refusals =
    actor === entitled
      ? {
          REQUEST_CLOSED: request.answered || weather.now >= request.expiresAt,
          ...(action === 'pay' && refusalsToPay(group, request)),
        }
      : { NOT_FOUND: true };
  const input = { params: { id: request.id } };
  const reply = await caller.write(actor, `POST /requests/{id}/${action}`, input, refusals, 'REQUEST_CLOSED');
  if (!reply) return;
  assertHas(reply, { status: STATUS_AFTER[action] });
  request.answered = true;
  if (action === 'pay') move(group, request, request.asker);
}
