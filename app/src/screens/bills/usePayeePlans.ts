import type { Plan } from '@wallet/core/contract';
import { useRead } from '../../hooks/useRead';

/** Undefined until the plans have been read. */
export function usePayeePlans(payeeId: string): Plan[] | undefined {
  return useRead('GET /plans', {}).data?.items.filter(
    (plan) => 'payeeId' in plan && plan.payeeId === payeeId,
  );
}
