import { useNavigation } from '@react-navigation/native';
import type { NewPlan } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { type ReactNode, useState } from 'react';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useAccounts, useWording } from '../../hooks/resources';
import { usePlanPreview } from '../../hooks/usePlanPreview';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import type { ScreenProps } from '../routes';
import { PaydayEstimate } from './PaydayEstimate';
import { destinationOf, isHeld, pick, usePockets } from './pockets';
import { ReviewPlanButton } from './ReviewPlanButton';
import { useFigure } from './useFigure';
import { WithPlan } from './WithPlan';

const MEASURES = ['amount', 'percent'] as const;

interface PaydayStart {
  toCurrency?: string;
  toAccountId?: string;
  amountMinor?: number;
  percent?: number;
}

function readPercent(text: string): number | undefined {
  const percent = /^\s*\d{1,3}\s*%?\s*$/.test(text) ? parseInt(text, 10) : 0;
  return percent >= 1 && percent <= 100 ? percent : undefined;
}

function PaydayForm({ start, planId }: { start: PaydayStart; planId?: string }): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const { error, refetch } = useAccounts();
  const pockets = usePockets().filter(({ value }) => value !== USD.code);
  // The user's own accounts come before currencies that they have never held.
  const choices = [...pockets.filter(isHeld), ...pockets.filter((pocket) => !isHeld(pocket))];
  const [chosen, choose] = useState(start.toAccountId ?? start.toCurrency);
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>(start.percent ? 'percent' : 'amount');
  const [percentText, typePercent] = useState(String(start.percent ?? 10));
  const figure = useFigure({ currency: USD.code, amountMinor: start.amountMinor });
  const amount = useTypedAmount(figure.textIn(USD.code), USD.code);
  const to = pick(choices, chosen);
  const amountMinor = measure === 'amount' ? amount.amountMinor : undefined;
  const percent = measure === 'percent' ? readPercent(percentText) : undefined;
  const terms: NewPlan | undefined =
    to && (amountMinor || percent)
      ? { kind: 'payday', ...destinationOf(to), amountMinor: amountMinor ?? null, percent: percent ?? null }
      : undefined;
  const outlook = usePlanPreview(terms, planId);
  if (!to) {
    return (
      <Screen>
        <Unloaded error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const share = amountMinor ? money(amountMinor, USD.code) : t('convert.payday.share', { percent });

  return (
    <Screen
      footer={
        <ReviewPlanButton
          label={t('convert.payday.review')}
          title={t('convert.payday.title', {
            share,
            account: to.value === to.currency ? to.currency : to.name,
          })}
          terms={terms}
          outlook={outlook}
          planId={planId}
        />
      }
    >
      <Card title={t('convert.payday.take')}>
        <Chips
          label={t('convert.payday.take')}
          choices={MEASURES.map((value) => ({ value, label: t(`convert.payday.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
        {measure === 'amount' ? (
          <AmountField
            key={measure}
            label={t('common.amount')}
            currency={USD.code}
            value={figure.textIn(USD.code)}
            error={amount.problem}
            onChangeText={(text) => figure.type(USD.code, text)}
          />
        ) : (
          <AmountField
            key={measure}
            label={t('convert.payday.percentOfPay')}
            currency="%"
            value={percentText}
            error={percentText && !percent ? t('convert.payday.percentInvalid') : undefined}
            onChangeText={typePercent}
          />
        )}
      </Card>
      <Card
        title={t('convert.payday.put')}
        action={<TextLink inline label={t('titles.SubAccounts')} onPress={() => navigate('SubAccounts')} />}
      >
        <Chips label={t('convert.payday.put')} choices={choices} value={to.value} onChange={choose} />
        <AppText variant="meta" tone="muted">
          {t('convert.now', { amount: money(to.balanceMinor, to.currency) })}
        </AppText>
      </Card>
      <PaydayEstimate to={to} amountMinor={amountMinor} percent={percent} />
    </Screen>
  );
}

export function PaydayPlanScreen({ route: { params = {} } }: ScreenProps<'PaydayPlan'>): ReactNode {
  if (!params.planId) return <PaydayForm start={params} />;
  return (
    <WithPlan id={params.planId} kind="payday">
      {(plan) => <PaydayForm start={plan} planId={plan.id} />}
    </WithPlan>
  );
}
