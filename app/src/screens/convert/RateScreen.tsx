import { rateText, shortRateText } from '@wallet/core/rates';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useWording } from '../../hooks/resources';
import { usePlanPreview } from '../../hooks/usePlanPreview';
import { useRate } from '../../hooks/useRate';
import type { ScreenProps } from '../routes';
import { RatesDown } from './RateAtRest';
import { RateCard } from './RateCard';
import { ReviewPlanButton } from './ReviewPlanButton';
import { TargetCard } from './TargetCard';
import { type TargetStart, useTargetForm } from './useTargetForm';
import { WithPlan } from './WithPlan';

function RateAndTarget({ start, planId }: { start: TargetStart; planId?: string }): ReactNode {
  const { t, money } = useWording();
  const now = useRate(start.from, start.to);
  const form = useTargetForm(start, now.rate?.clientRate);
  const outlook = usePlanPreview(form?.terms, planId);
  const rate = form?.target && shortRateText(rateText(form.target));
  const amount = form?.amountMinor && money(form.amountMinor, start.from);
  const label = form?.terms
    ? t(amount ? 'convert.target.convertAt' : 'convert.target.tellAt', { amount, rate })
    : t('convert.target.set');

  return (
    <Screen
      footer={
        form && (
          <ReviewPlanButton
            label={label}
            title={label}
            terms={form.terms}
            outlook={outlook}
            planId={planId}
          />
        )
      }
    >
      {now.status === 'down' && <RatesDown now={now} />}
      <RateCard from={start.from} to={start.to} now={now} target={form?.target} />
      {form && <TargetCard form={form} rate={now.rate} endsOn={outlook.preview?.endsOn} />}
    </Screen>
  );
}

export function RateScreen({ navigation, route: { params } }: ScreenProps<'Rate'>): ReactNode {
  const { t } = useTranslation();
  const { from, to, planId } = params;
  const title = t('convert.pair', { from, to });
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  if (!planId) return <RateAndTarget key={from + to} start={params} />;
  return (
    <WithPlan id={planId} kind="targetRate">
      {(plan) => (
        <RateAndTarget start={{ ...plan, from: plan.currency, to: plan.toCurrency }} planId={plan.id} />
      )}
    </WithPlan>
  );
}
