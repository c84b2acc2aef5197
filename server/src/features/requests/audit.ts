import type { AuditRules } from '../../ledger/auditRules';

export const requestAudit: AuditRules = {
  checks: {
    'paid request matches its transfer': `
    select concat('request ', request.id) as finding
    from money_requests as request join transactions as paid on paid.id = transaction_id
    where type not in ('p2p_out', 'p2p_in')
      or (request.currency, request.amount_minor) <> (paid.currency, paid.amount_minor)`,
  },
};
