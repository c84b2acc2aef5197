import {
  type AuditRules,
  compare,
  DELIVERED_CURRENCY,
  DELIVERED_MINOR,
  IS_PAYOUT,
  IS_REFUNDED,
  MOVED,
} from './auditRules';

const sideOf = (amount: string): string => `case when ${amount} < 0 then 'debit' else 'credit' end`;

/** The lines that apply to a row. With `values`, PostgreSQL would prepare every expression anew for each row. */
function applying(lines: string[], target: 'account' | 'house'): string {
  const each = lines.map(
    (line) =>
      `select ${target}, currency, minor from (select ${line}) as line (${target}, currency, minor, applies) where applies`,
  );
  return `lateral (${each.join(' union all ')} offset 0) as line`;
}

/** A purchase can be booked in several steps, so the cards' own rules give its lines. */
const IS_PURCHASE = `(type = 'card' and adjustment is null and debit_account_id is not null)`;
const IS_CREDIT = `(type in ('payroll', 'p2p_in', 'card') or adjustment is not null) and debit_account_id is null`;

const PLAIN_WALLET_LINES = [
  `debit_account_id, currency, -(amount_minor + fee_minor), not ${IS_PURCHASE} and not (${IS_CREDIT})`,
  `credit_account_id, ${DELIVERED_CURRENCY}, ${DELIVERED_MINOR},
   ${IS_CREDIT} or (type in ('fx', 'internal') and adjustment is null)`,
  `credit_account_id, currency, amount_minor + fee_minor, not ${IS_PURCHASE} and ${IS_REFUNDED}`,
];

const EXCHANGE_HOUSE_LINES = [
  `'fees', currency, fee_minor, fee_minor > 0`,
  `'exchange', currency, amount_minor, counter_currency is not null`,
  `'exchange', counter_currency, -(delivered_minor + coalesce(spread_minor, 0)), counter_currency is not null`,
  `'spread', counter_currency, spread_minor, spread_minor is not null`,
];

function walletLinesCheck(features: AuditRules[]): string {
  const lines = [...PLAIN_WALLET_LINES, ...features.flatMap(({ walletLines = [] }) => walletLines)];
  return compare({
    keys: 'id, account, owner, currency, side',
    subject: `'transaction ', id, ', ', currency, ' ', side, ' of account ', account`,
    posted: `
      select transaction_id, account_id, accounts.user_id, postings.currency,
             ${sideOf('postings.amount_minor')}, postings.amount_minor
      from postings join transactions on transactions.id = transaction_id join accounts on accounts.id = account_id`,
    expected: `
      select id, line.account, user_id, line.currency, ${sideOf('line.minor')}, line.minor
      from transactions, ${applying(lines, 'account')}`,
  });
}

function houseLinesCheck(features: AuditRules[]): string {
  const lines = [...EXCHANGE_HOUSE_LINES, ...features.flatMap(({ houseLines = [] }) => houseLines)];
  const groups = features
    .flatMap(({ houseGroups = {} }) => Object.entries(houseGroups))
    .map(([group, houses]) => `when house in ('${houses.join("', '")}') then '${group}'`);
  return compare({
    keys: 'entry, house, currency',
    subject: `'entry ', entry, ', ', currency, ' ', house`,
    posted: `
      select entry_id, case ${groups.join(' ')} else house end, currency, amount_minor
      from postings where house is not null`,
    expected: `
      select entry_id, line.house, line.currency, direction * line.minor
      from (${MOVED} offset 0) as moved, ${applying(lines, 'house')}`,
  });
}

const LEDGER_CHECKS = {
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

  'status fits the type': `
    select concat('transaction ', id, ' is a ', status, ' ', type) as finding from transactions
    where status <> 'completed' and not (${IS_PAYOUT} or ${IS_PURCHASE})`,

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
    where ((type = 'fx' and adjustment is null) or counter_currency is not null)
      and (counter_amount_minor = at_rate or (${IS_PAYOUT} and counter_amount_minor < at_rate)) is not true`,
};

/** The ledger's own checks and those of the features, by name. */
export function auditChecks(features: AuditRules[]): [name: string, sql: string][] {
  return [
    LEDGER_CHECKS,
    {
      'transaction matches its wallet lines': walletLinesCheck(features),
      'entry has the house lines of its transactions': houseLinesCheck(features),
    },
    ...features.map(({ checks }) => checks),
  ].flatMap((checks) => Object.entries(checks));
}
