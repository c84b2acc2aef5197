import { type AuditRules, compare, houseHolds, IS_REFUNDED } from '../../ledger/auditRules';

const IS_PURCHASE = `type = 'card' and adjustment is null and debit_account_id is not null`;
/** What went back to the wallet when a purchase settled for less than was held. */
const RELEASED_MINOR = `coalesce(case when type = 'card' then
  (select released_minor from card_purchases where transaction_id = transactions.id) end, 0)`;

const totalOf = (minor: string): string => `select 'USD'::text, ${minor} from card_purchases`;

/** Each purchase's amounts, by what its transactions say. */
const FROM_TRANSACTIONS = `
  select external_ref, 'paid', amount_minor from transactions where ${IS_PURCHASE} and not ${IS_REFUNDED}
  union all select purchase.external_ref, 'paid', collection.amount_minor
    from transactions as collection join transactions as purchase on purchase.id::text = collection.details ->> 'correctsId'
    where collection.adjustment = 'collection'
  union all select reference, 'refunded', transactions.amount_minor
    from transactions left join card_events on transaction_id = id
    where transactions.type = 'card' and adjustment is null and debit_account_id is null
  union all select external_ref, 'pending', 1 from transactions where ${IS_PURCHASE} and status = 'pending'`;

export const cardAudit: AuditRules = {
  walletLines: [
    `debit_account_id, currency, -(amount_minor + ${RELEASED_MINOR}), ${IS_PURCHASE}`,
    `debit_account_id, currency, ${RELEASED_MINOR}, ${IS_PURCHASE} and status = 'completed'`,
    `credit_account_id, currency, amount_minor, ${IS_PURCHASE} and ${IS_REFUNDED}`,
  ],
  houseGroups: { cards: ['card_holds', 'card_settled', 'card_owed', 'card_losses'] },
  houseLines: [
    `'cards', currency, moved_minor, type = 'card' and (adjustment is null or adjustment = 'collection')`,
  ],
  checks: {
    'card holds equal pending purchases': houseHolds('card_holds', totalOf('hold_minor')),

    'card settlements equal purchases less refunds': houseHolds(
      'card_settled',
      `select 'USD'::text, case type when 'settle' then amount_minor else -amount_minor end from card_events`,
    ),

    'card debts equal what purchases owe': houseHolds('card_owed', totalOf('-owed_minor')),

    'card losses equal what the operator bore': houseHolds('card_losses', totalOf('-loss_minor')),

    'purchase matches its transactions and events': compare({
      keys: 'reference, part',
      subject: `'purchase ', reference, ', ', part`,
      posted: `${FROM_TRANSACTIONS}
        union all select reference, 'settled', case type when 'settle' then amount_minor else -amount_minor end
          from card_events`,
      expected: `
        select reference, line.* from card_purchases, lateral (values
          ('paid', hold_minor + charged_minor - owed_minor),
          ('refunded', refunded_minor),
          ('pending', least(hold_minor, 1)),
          ('settled', charged_minor + loss_minor - refunded_minor)) as line`,
    }),

    'what is owed waits for money': `
      select concat('purchase ', reference) as finding
      from card_purchases join cards on cards.id = card_id join accounts on accounts.id = account_id
      where owed_minor > 0 and not watched`,
  },
};
