// These state the ledger's rules a second time, in SQL, and share nothing with the code that writes it.
// Each query gives one `finding` per difference. Amounts are in minor units.

const IS_PAYOUT = `type in ('bill', 'xborder')`;
const IS_REFUNDED = `status in ('failed', 'reversed')`;
const DELIVERED_CURRENCY = 'coalesce(counter_currency, transactions.currency)';
const DELIVERED_MINOR = 'coalesce(counter_amount_minor, transactions.amount_minor)';

/** Compares two queries that each give the `keys` and an amount. A row that one lacks counts as zero. */
function compare(sides: { keys: string; subject: string; posted: string; expected: string }): string {
  const { keys, subject, posted, expected } = sides;
  return `
    select concat(${subject}, ': posted ', sum(posted), ', expected ', sum(expected)) as finding from (
      select ${keys}, minor as posted, 0 as expected from (${posted}) as side (${keys}, minor)
      union all select ${keys}, 0, minor from (${expected}) as side (${keys}, minor)
    ) as sides group by ${keys} having sum(posted) <> sum(expected)`;
}

function houseHolds(house: string, expected: string): string {
  return compare({
    keys: 'currency',
    subject: 'currency',
    posted: `select currency, amount_minor from postings where house = '${house}'`,
    expected,
  });
}

const payoutsThatAre = (status: string): string =>
  `select payouts.currency, payouts.amount_minor from payouts join transactions using (id) where status = '${status}'`;

const sideOf = (amount: string): string => `case when ${amount} < 0 then 'debit' else 'credit' end`;
/** What went back to the wallet when a purchase settled for less than was held. */
const RELEASED_MINOR = `
  coalesce(case when type = 'card' then (details ->> 'heldMinor')::bigint - amount_minor end, 0)`;

const WALLET_LINES = compare({
  keys: 'id, account, owner, currency, side',
  subject: `'transaction ', id, ', ', currency, ' ', side, ' of account ', account`,
  posted: `
    select transaction_id, account_id, accounts.user_id, postings.currency,
           ${sideOf('postings.amount_minor')}, postings.amount_minor
    from postings join transactions on transactions.id = transaction_id join accounts on accounts.id = account_id`,
  expected: `
    select id, line.account, user_id, line.currency, ${sideOf('line.minor')}, line.minor
    from transactions, lateral (values
      (debit_account_id, currency, -(amount_minor + fee_minor + ${RELEASED_MINOR}),
       type not in ('payroll', 'p2p_in') and (type <> 'card' or debit_account_id is not null)),
      (credit_account_id, ${DELIVERED_CURRENCY}, ${DELIVERED_MINOR},
       type in ('payroll', 'p2p_in', 'fx', 'internal') or (type = 'card' and debit_account_id is null)),
      (debit_account_id, currency, ${RELEASED_MINOR}, type = 'card' and status = 'completed'),
      (credit_account_id, currency, amount_minor + fee_minor, ${IS_REFUNDED})
    ) as line (account, currency, minor, applies) where applies`,
});

// An entry that only moves money within one of these groups names no transaction, so here each group counts as one
// account. The checks of their totals tell its members apart.
const HOUSE_LINES = compare({
  keys: 'entry, house, currency',
  subject: `'entry ', entry, ', ', currency, ' ', house`,
  posted: `
    select entry_id, case
        when house in ('bank', 'employer_funding') then 'funding'
        when house in ('in_flight', 'paid_out', 'write_offs') then 'payouts'
        when house in ('card_holds', 'card_settled') then 'cards'
        else house end,
      currency, amount_minor
    from postings where house is not null`,
  expected: `
    select entry_id, line.house, line.currency, direction * line.minor from (
      select entry_id, type, transactions.currency, transactions.amount_minor, fee_minor, counter_currency,
        ${DELIVERED_CURRENCY} as delivered_currency, ${DELIVERED_MINOR} as delivered_minor,
        case when counter_currency is not null then (details ->> 'spreadMinor')::bigint end as spread_minor,
        abs(postings.amount_minor) as moved_minor,
        case when postings.amount_minor < 0 then 1 else -1 end as direction
      from postings join transactions on transactions.id = transaction_id
      where type in ('payroll', 'card', 'bill', 'xborder') or (type = 'fx' and postings.amount_minor < 0)
      offset 0
    ) as moved, lateral (values
      ('funding', currency, amount_minor, type = 'payroll'),
      ('cards', currency, moved_minor, type = 'card'),
      ('payouts', delivered_currency, delivered_minor, ${IS_PAYOUT}),
      ('fees', currency, fee_minor, fee_minor > 0),
      ('exchange', currency, amount_minor, counter_currency is not null),
      ('exchange', counter_currency, -(delivered_minor + coalesce(spread_minor, 0)), counter_currency is not null),
      ('spread', counter_currency, spread_minor, spread_minor is not null)
    ) as line (house, currency, minor, applies) where applies`,
});

export const AUDIT_CHECKS = {
  'currency sums to zero': `
    select concat(currency, ' sums to ', sum(amount_minor)) as finding
    from postings group by currency having sum(amount_minor) <> 0`,

  'entry sums to zero': `
    select concat('entry ', entry_id, ' sums to ', currency, ' ', sum(amount_minor)) as finding
    from postings group by entry_id, currency having sum(amount_minor) <> 0`,

  'balance equals its postings': compare({
    keys: 'id',
    subject: `'account ', id`,
    posted: 'select account_id, amount_minor from postings where account_id is not null',
    expected: 'select id, balance_minor from accounts',
  }),

  'money in flight equals pending payouts': houseHolds('in_flight', payoutsThatAre('pending')),

  'money paid out equals completed and written-off payouts': houseHolds(
    'paid_out',
    `${payoutsThatAre('completed')} union all
     select currency, case effect when 'written_off' then amount_minor else -amount_minor end
     from payout_resolutions join payouts on payouts.id = payout_id where effect in ('written_off', 'recovered')`,
  ),

  'card holds equal pending purchases': houseHolds(
    'card_holds',
    `select currency, amount_minor from transactions where type = 'card' and status = 'pending'`,
  ),

  'card settlements equal purchases less refunds': houseHolds(
    'card_settled',
    `select currency, case when debit_account_id is null then -amount_minor else amount_minor end
     from transactions where type = 'card' and status = 'completed'`,
  ),

  'funding is not negative': `
    select concat('employer ', employer_id, ' has ', currency, ' ', sum(amount_minor)) as finding
    from postings where employer_id is not null group by employer_id, currency having sum(amount_minor) < 0`,

  'wages come from their employer': compare({
    keys: 'employer, currency',
    subject: `'employer ', employer, ', ', currency`,
    posted: `
      select employer_id, currency, -amount_minor from postings as drawn where employer_id is not null
      and not exists (select from postings where entry_id = drawn.entry_id and house = 'bank')`,
    expected: `select counterparty_id, currency, amount_minor from transactions where type = 'payroll'`,
  }),

  'transaction matches its wallet lines': WALLET_LINES,

  'entry has the house lines of its transactions': HOUSE_LINES,

  'status fits the type': `
    select concat('transaction ', id, ' is a ', status, ' ', type) as finding from transactions
    where status <> 'completed' and not (${IS_PAYOUT} or (type = 'card' and debit_account_id is not null))`,

  'receipt shows the refund that was made': `
    select concat('transaction ', id) as finding from transactions
    where (${IS_PAYOUT} or type = 'card')
      and (details #>> '{refund,accountId}', details #>> '{refund,amountMinor}', details #>> '{refund,currency}')
        is distinct from (
          case when ${IS_REFUNDED} then credit_account_id::text end,
          case when ${IS_REFUNDED} then (amount_minor + fee_minor)::text end,
          case when ${IS_REFUNDED} then currency end)`,

  // A biller or a recipient gets the exact amount asked for, which the debit may cover with a little to spare.
  'exchange follows its rate': `
    select concat('transaction ', id, ' gives ', counter_amount_minor, ', and its rate ', at_rate) as finding
    from transactions
    left join currencies as sold on sold.code = currency
    left join currencies as bought on bought.code = counter_currency,
    lateral (select div(amount_minor * rate * 10::numeric ^ bought.decimals, 10::numeric ^ sold.decimals)) as due (at_rate)
    where (type = 'fx' or counter_currency is not null)
      and (counter_amount_minor = at_rate or (${IS_PAYOUT} and counter_amount_minor < at_rate)) is not true`,

  // One that the operator has refunded is still being cancelled at its network.
  'payout matches its transaction': `
    select concat('transaction ', id) as finding from transactions left join payouts using (id)
    where (${IS_PAYOUT} or payouts.id is not null)
      and (${IS_PAYOUT}, transactions.user_id, ${DELIVERED_CURRENCY}, ${DELIVERED_MINOR}, status = 'pending')
        is distinct from (true, payouts.user_id, payouts.currency, payouts.amount_minor,
          stage <> 'ended' and (stage <> 'cancelling' or status = 'pending'))`,

  'paid request matches its transfer': `
    select concat('request ', request.id) as finding
    from money_requests as request join transactions as paid on paid.id = transaction_id
    where type not in ('p2p_out', 'p2p_in')
      or (request.currency, request.amount_minor) <> (paid.currency, paid.amount_minor)`,
};
