import type { LiveRate } from '@wallet/core/contract';
import {
  changeText,
  clientRateOf,
  rateFromText,
  rateText,
  roughRateText,
  USUAL_RATE_DAYS,
} from '@wallet/core/rates';
import type { ReactNode } from 'react';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { Lines } from '../../components/Lines';
import { useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { dateText } from '../../text/dates';
import type { Detail, Wording } from '../../text/wording';
import { rangeOf } from './chartShape';
import { boughtAt } from './estimates';
import type { TargetForm } from './useTargetForm';

interface TargetCardProps {
  form: TargetForm;
  rate: LiveRate | undefined;
  /** Undefined until the server has seen the terms. */
  endsOn: string | undefined;
}

/** How far the target is from now, and from the best of the last 30 days. */
function TargetDistance({ form: { from, to, target }, rate }: Omit<TargetCardProps, 'endsOn'>): ReactNode {
  const { t } = useWording();
  const days = USUAL_RATE_DAYS;
  const high = useRead('GET /fx/history', { query: { from: from.currency, to: to.currency, days } }).data
    ?.high;
  if (!rate || !target) return null;
  const present = rateFromText(rate.clientRate);
  if (target <= present) {
    return (
      <AppText variant="meta" tone="warning">
        {t('convert.target.met')}
      </AppText>
    );
  }
  const best = high && rate.averageRate && rangeOf([clientRateOf(rateFromText(high)), present]).high;
  return (
    <AppText variant="meta" tone="muted">
      {t('convert.target.above', { percent: changeText(target, present) })}
      {best ? ` ${t('convert.target.high', { days, rate: roughRateText(rateText(best)) })}` : ''}
    </AppText>
  );
}

function outcomeLines(wording: Wording, { form, rate, endsOn }: TargetCardProps): Detail[] {
  const { t, money } = wording;
  const pair = { from: form.from.currency, to: form.to.currency };
  const atTarget = boughtAt(wording, pair, form.amountMinor, form.target);
  const today = boughtAt(wording, pair, form.amountMinor, rate && rateFromText(rate.clientRate));
  const lines: Detail[] = [];
  if (atTarget)
    lines.push({ label: t('convert.target.atLeast'), value: money(atTarget, pair.to), strong: true });
  if (atTarget && today && atTarget > today)
    lines.push({
      label: t('convert.target.more'),
      value: money(atTarget - today, pair.to),
      tone: 'positive',
    });
  if (form.terms) lines.push({ label: t('convert.target.ends'), value: endsOn && dateText(t, endsOn) });
  return lines;
}

export function TargetCard(props: TargetCardProps): ReactNode {
  const wording = useWording();
  const { t, money } = wording;
  const { form, rate } = props;
  const { from, to, converts, amountMinor } = form;
  const title = t('convert.target.when', { currency: from.currency });
  // A rate is typed a digit at a time, through "0" and "0.0".
  const unreadable = form.target === undefined && !/^[0.,]*$/.test(form.targetText);
  const isShort = amountMinor !== undefined && amountMinor > from.balanceMinor;

  return (
    <Card>
      <AppText variant="strong">{title}</AppText>
      <AmountField
        label={title}
        currency={to.currency}
        value={form.targetText}
        error={unreadable ? t('convert.target.invalid') : undefined}
        onChangeText={form.typeTarget}
      />
      <TargetDistance form={form} rate={rate} />
      <Chips
        label={t('convert.target.then')}
        choices={(['tell', 'convert'] as const).map((value) => ({
          value,
          label: t(`convert.target.${value}`),
        }))}
        value={converts ? 'convert' : 'tell'}
        onChange={(value) => form.setConverts(value === 'convert')}
      />
      {converts && (
        <>
          <AmountField
            label={t('convert.target.amount')}
            currency={from.currency}
            value={form.amountText}
            error={form.problem}
            onChangeText={form.typeAmount}
          />
          {(['from', 'to'] as const).map(
            (side) =>
              form[`${side}Choices`].length > 1 && (
                <Field key={side} label={t(`convert.${side}`)}>
                  <Chips
                    label={t(`convert.${side}`)}
                    choices={form[`${side}Choices`]}
                    value={form[side].value}
                    onChange={(value) => form.choose(side, value)}
                  />
                </Field>
              ),
          )}
        </>
      )}
      <Lines lines={outcomeLines(wording, props)} />
      <AppText variant="meta" tone={isShort ? 'warning' : 'muted'}>
        {converts
          ? t(isShort ? 'convert.target.short' : 'convert.target.stays', {
              account: from.name,
              amount: money(from.balanceMinor, from.currency),
            })
          : t('convert.target.tells')}
      </AppText>
    </Card>
  );
}
