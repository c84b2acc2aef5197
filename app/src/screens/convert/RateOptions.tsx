import { useNavigation } from '@react-navigation/native';
import type { LiveRate, Quote } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { rateFromText, USUAL_RATE_DAYS } from '@wallet/core/rates';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { trendOf } from '../../components/RateTrend';
import { Row, type RowProps } from '../../components/Row';
import { useWording } from '../../hooks/resources';
import type { Wording } from '../../text/wording';
import { boughtAt } from './estimates';
import type { ConversionForm } from './useConversionForm';

const ICONS = { above: 'trending-up', below: 'trending-down', level: 'activity' } as const;

/** The answer to "Is this a good rate?". With a quote it judges that very rate, in money. */
function verdictOf(wording: Wording, rate: LiveRate | undefined, quote: Quote | undefined): RowProps {
  const { t, money } = wording;
  const trend = trendOf(t, rate && { ...rate, clientRate: (quote ?? rate).clientRate });
  if (!trend || !rate?.averageRate)
    return {
      icon: 'activity',
      title: t('convert.verdict.unknown'),
      subtitle: t('convert.verdict.unknownHint'),
    };

  const { way, tone, sentence } = trend;
  const look = { icon: ICONS[way], titleTone: way === 'level' ? undefined : tone };
  const usualMinor = quote && boughtAt(wording, quote, quote.debitMinor, rateFromText(rate.averageRate));
  const gainMinor = quote && usualMinor !== undefined ? BigInt(quote.creditMinor) - usualMinor : 0n;
  if (way === 'level' || gainMinor === 0n)
    return { ...look, title: sentence, subtitle: t('convert.verdict.seeChart') };
  return {
    ...look,
    title: t(`convert.verdict.${way}`, { amount: money(gainMinor < 0n ? -gainMinor : gainMinor, rate.to) }),
    subtitle: t('convert.verdict.against', { days: USUAL_RATE_DAYS }),
  };
}

interface RateOptionsProps {
  form: ConversionForm;
  rate: LiveRate | undefined;
  /** Only while it is good. */
  quote: Quote | undefined;
  debitMinor: number | undefined;
  disabled: boolean;
}

/** Whether the rate is good, and the two ways to convert later instead. */
export function RateOptions({
  form: { from, to },
  rate,
  quote,
  debitMinor,
  disabled,
}: RateOptionsProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { navigate } = useNavigation();
  const openRate = (): void =>
    navigate('Rate', {
      from: from.currency,
      to: to.currency,
      amountMinor: debitMinor,
      fromAccountId: from.accountId,
      toAccountId: to.accountId,
    });
  const row = { chevron: true, disabled };
  return (
    <Card list>
      <Row {...row} first {...verdictOf(wording, rate, quote)} onPress={openRate} />
      <Row
        {...row}
        icon="target"
        title={t('convert.target.open')}
        subtitle={t('convert.target.openHint')}
        onPress={openRate}
      />
      {from.value === USD.code && (
        <Row
          {...row}
          icon="briefcase"
          tint="positive"
          title={t('convert.payday.open')}
          subtitle={t('convert.payday.openHint')}
          onPress={() =>
            navigate('PaydayPlan', {
              toCurrency: to.currency,
              toAccountId: to.accountId,
              amountMinor: debitMinor,
            })
          }
        />
      )}
    </Card>
  );
}
