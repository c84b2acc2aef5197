import type { BillSummary, Payee } from '@wallet/core/contract';
import { useRead } from './useRead';

export type ComingPayment = BillSummary['comingUp'][number] & { payee: Payee };

/** What is to be paid in the next 30 days, soonest first, each with its payee. */
export function useComingPayments(): ComingPayment[] {
  const payees = useRead('GET /payees', {}).data?.items ?? [];
  const summary = useRead('GET /bills/summary', {}, { enabled: payees.length > 0 }).data;
  return (summary?.comingUp ?? []).flatMap((coming) => {
    const payee = payees.find(({ id }) => id === coming.payeeId);
    return payee ? [{ ...coming, payee }] : [];
  });
}
