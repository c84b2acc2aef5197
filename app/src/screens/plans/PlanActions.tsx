import { useNavigation } from '@react-navigation/native';
import type { Plan } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { BillPlanSheet } from '../bills/BillPlanSheet';
import { EndPlanSheet, SkipPlanSheet } from './PlanQuestions';

/** Skipping the only occurrence would be ending the plan. */
function repeats(plan: Plan): boolean {
  return plan.kind === 'scheduledBill' ? plan.monthly : plan.kind !== 'targetRate';
}

/** Change, skip, pause and end. */
export function PlanActions({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const online = useOnline();
  const billPlan = 'payeeId' in plan ? plan : undefined;
  const payee = useRead('GET /payees', {}).data?.items.find(({ id }) => id === billPlan?.payeeId);
  const setStatus = useWrite('PATCH /plans/{id}');
  const [sheet, setSheet] = useState<'change' | 'skip' | 'end'>();
  const close = (): void => setSheet(undefined);
  const { id } = plan;
  const paused = plan.status === 'paused';
  const disabled = !online || setStatus.busy;

  function change(): void {
    if (plan.kind === 'targetRate')
      navigate('Rate', { from: plan.currency, to: plan.toCurrency, planId: id });
    else if (plan.kind === 'payday') navigate('PaydayPlan', { planId: id });
    else setSheet('change');
  }

  return (
    <>
      <Card list>
        <Row
          first
          icon="edit-2"
          title={t('plans.change')}
          disabled={disabled || (billPlan && !payee)}
          onPress={change}
        />
        <Row
          icon={paused ? 'play' : 'pause'}
          title={t(paused ? 'plans.resume' : 'plans.pause')}
          subtitle={t(paused ? 'plans.resumeHint' : 'plans.pauseHint')}
          disabled={disabled}
          onPress={() => setStatus.run({ params: { id }, body: { status: paused ? 'active' : 'paused' } })}
        />
        {repeats(plan) && (
          <Row
            icon="skip-forward"
            title={t('plans.skip.action')}
            disabled={disabled || paused || plan.skipsNext}
            onPress={() => setSheet('skip')}
          />
        )}
        <Row
          icon="x"
          tint="negative"
          title={t('plans.end.action')}
          titleTone="negative"
          disabled={disabled}
          onPress={() => setSheet('end')}
        />
      </Card>
      <ErrorNotice error={setStatus.error} />
      {sheet === 'change' && billPlan && payee && (
        <BillPlanSheet kind={billPlan.kind} payee={payee} plan={billPlan} onClose={close} />
      )}
      {sheet === 'skip' && <SkipPlanSheet plan={plan} onClose={close} />}
      {sheet === 'end' && <EndPlanSheet plan={plan} onClose={close} />}
    </>
  );
}
