import { type AuditRules, houseHolds, IS_REFUNDED } from '../../ledger/auditRules';

const IS_PURCHASE = `type = 'card' and adjustment is null and debit_account_id is not null`;
/** What went back to the wallet when a purchase settled for less than was held. */
const RELEASED_MINOR = `coalesce(case when type = 'card' then (details ->> 'heldMinor')::bigint - amount_minor end, 0)`;

export const cardAudit: AuditRules = {
  walletLines: [
    `debit_account_id, currency, -(amount_minor + ${RELEASED_MINOR}), ${IS_PURCHASE}`,
    `debit_account_id, currency, ${RELEASED_MINOR}, ${IS_PURCHASE} and status = 'completed'`,
    `credit_account_id, currency, amount_minor, ${IS_PURCHASE} and ${IS_REFUNDED}`,
  ],
  houseGroups: { cards: ['card_holds', 'card_settled'] },
  houseLines: [`'cards', currency, moved_minor, type = 'card' and adjustment is null`],
  checks: {
    'card holds equal pending purchases': houseHolds(
      'card_holds',
      `select currency, amount_minor from transactions where type = 'card' and status = 'pending'`,
    ),

    'card settlements equal purchases less refunds': houseHolds(
      'card_settled',
      `select currency, case when debit_account_id is null then -amount_minor else amount_minor end
     from transactions where type = 'card' and adjustment is null and status = 'completed'`,
    ),
  },
};
