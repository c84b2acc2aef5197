import {
  type AuditRules,
  DELIVERED_CURRENCY,
  DELIVERED_MINOR,
  houseHolds,
  IS_PAYOUT,
} from '../../ledger/auditRules';

const payoutsThatAre = (status: string): string =>
  `select payouts.currency, payouts.amount_minor from payouts join transactions using (id) where status = '${status}'`;

export const payoutAudit: AuditRules = {
  houseGroups: { payouts: ['in_flight', 'paid_out', 'write_offs'] },
  houseLines: [`'payouts', delivered_currency, delivered_minor, ${IS_PAYOUT}`],
  checks: {
    'money in flight equals pending payouts': houseHolds('in_flight', payoutsThatAre('pending')),

    'money paid out equals completed and written-off payouts': houseHolds(
      'paid_out',
      `${payoutsThatAre('completed')} union all
     select currency, case effect when 'written_off' then amount_minor else -amount_minor end
     from payout_resolutions join payouts on payouts.id = payout_id where effect in ('written_off', 'recovered')`,
    ),

    // One that the operator has refunded is still being cancelled at its network.
    'payout matches its transaction': `
    select concat('transaction ', id) as finding from transactions left join payouts using (id)
    where (${IS_PAYOUT} or payouts.id is not null)
      and (${IS_PAYOUT}, transactions.user_id, ${DELIVERED_CURRENCY}, ${DELIVERED_MINOR}, status = 'pending')
        is distinct from (true, payouts.user_id, payouts.currency, payouts.amount_minor,
          stage <> 'ended' and (stage <> 'cancelling' or status = 'pending'))`,
  },
};
