import type { Plan, PlanKind } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useRead } from '../../hooks/useRead';

interface WithPlanProps<Kind extends PlanKind> {
  id: string;
  kind: Kind;
  children: (plan: Extract<Plan, { kind: Kind }>) => ReactNode;
}

/** Shows a form once the plan that it changes has been read, and for as long as that plan stands. */
export function WithPlan<Kind extends PlanKind>({ id, kind, children }: WithPlanProps<Kind>): ReactNode {
  const { t } = useTranslation();
  const { data: plan, error, refetch } = useRead('GET /plans/{id}', { params: { id } });
  if (plan?.kind === kind && plan.status !== 'ended') return children(plan as Extract<Plan, { kind: Kind }>);
  return (
    <Screen>
      {plan ? <Notice title={t('errors.codes.PLAN_ENDED')} /> : <Unloaded error={error} onRetry={refetch} />}
    </Screen>
  );
}
