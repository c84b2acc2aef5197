import { useNavigation } from '@react-navigation/native';
import type { Payee } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Toggle } from '../../components/Toggle';
import { useOnline } from '../../state/connectivity';
import { EndPlanSheet } from '../plans/PlanQuestions';
import { PlanRow } from '../plans/PlanRow';
import { BillPlanSheet } from './BillPlanSheet';
import type { PlanStart } from './useBillPlanForm';
import { usePayeePlans } from './usePayeePlans';

interface PayeePlansProps {
  payee: Payee;
  start: PlanStart;
  disabled: boolean;
}

/** The ways to have a bill paid later, and those already set up. */
export function PayeePlans({ payee, start, disabled }: PayeePlansProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const online = useOnline();
  const plans = usePayeePlans(payee.id);
  const autopay = plans?.find(({ kind }) => kind === 'autopay');
  const [sheet, setSheet] = useState<'autopay' | 'scheduledBill' | 'end'>();
  const close = (): void => setSheet(undefined);

  function open(wanted: typeof sheet): void {
    Keyboard.dismiss();
    setSheet(wanted);
  }

  function switchAutopay(on: boolean): void {
    // A paused plan's screen says why it was paused.
    if (on && autopay) navigate('Plan', { id: autopay.id });
    else open(on ? 'autopay' : 'end');
  }

  return (
    <Card list>
      <Toggle
        icon="repeat"
        listed="first"
        label={t('plans.kinds.autopay')}
        hint={t('plans.form.autopayHint')}
        value={autopay?.status === 'active'}
        disabled={disabled || !online}
        onChange={switchAutopay}
      />
      <Row
        chevron
        icon="calendar"
        title={t('plans.form.anotherDay')}
        subtitle={t('plans.form.anotherDayHint')}
        disabled={disabled || !online}
        onPress={() => open('scheduledBill')}
      />
      {plans?.map((plan) => (
        <PlanRow key={plan.id} plan={plan} />
      ))}
      {sheet === 'end'
        ? autopay && <EndPlanSheet plan={autopay} onClose={close} />
        : sheet && <BillPlanSheet kind={sheet} payee={payee} start={start} onClose={close} />}
    </Card>
  );
}
