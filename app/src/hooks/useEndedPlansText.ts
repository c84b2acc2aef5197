import type { Plan } from '@wallet/core/contract';
import { summarizePlan } from '../text/plans';
import { useReceiptContext } from './useReceiptContext';

/** Warns that a change ends these plans, by name. With none it says nothing; while they are not known it warns anyway. */
export function useEndedPlansText(plans: Plan[] | undefined): string | undefined {
  const wording = useReceiptContext();
  const { t } = wording;
  if (!plans) return t('plans.endsAny');
  if (plans.length === 0) return undefined;
  const names = plans
    .map((plan) => summarizePlan(plan, wording))
    .map(({ title, subtitle }) => `• ${title} (${subtitle})`);
  return [t('plans.endsThese', { count: plans.length }), ...names].join('\n');
}
