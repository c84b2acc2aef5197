import type { AmountDue, Payee, Transaction } from '@wallet/core/contract';
import { useRead } from '../../hooks/useRead';

/** `due` is undefined while it is looked up, and when the network does not know or does not answer. */
export function useAmountDue(payeeId: string, enabled = true): { due?: AmountDue; looking: boolean } {
  const read = useRead('GET /payees/{id}/due', { params: { id: payeeId } }, { enabled });
  // After a failed look-up the figure held may predate a payment.
  return { due: read.isError ? undefined : (read.data?.due ?? undefined), looking: read.isLoading };
}

/** The newest payment that is still on its way to this payee's present account number. */
export function usePendingPayment({ id, accountNumber }: Payee): Transaction | undefined {
  const pending = useRead('GET /transactions', { query: { type: 'bill', status: 'pending' } });
  return pending.data?.items.find(
    ({ counterpartyId, bill }) => counterpartyId === id && bill && accountNumber.endsWith(bill.accountLast4),
  );
}
