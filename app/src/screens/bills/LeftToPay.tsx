import { useIsFocused } from '@react-navigation/native';
import type { BillSummary } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ErrorNotice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useWording } from '../../hooks/resources';
import { RATES_BACK_CHECK_MS } from '../../hooks/useRate';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../state/connectivity';
import { colors, radius, space } from '../../theme';

/** How much of the total plans will pay, and how much the user must. */
function Shares({ byPlansMinor, forYouMinor, currency }: NonNullable<BillSummary['total']>): ReactNode {
  const { t, amount } = useWording();
  const shares = [
    { minor: byPlansMinor, color: colors.action, name: 'byPlans' as const },
    { minor: forYouMinor, color: colors.warning, name: 'forYou' as const },
  ].filter(({ minor }) => minor > 0);
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {shares.map(({ minor, color, name }) => (
          <View key={name} style={[styles.share, { flexGrow: minor, backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ minor, color, name }) => (
          <View key={name} style={styles.inline}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="meta" tone="muted" tabular>
              {t(`bills.summary.${name}`, { amount: amount(minor, currency) })}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

function Total({ total, shortMinor, unknownCount }: BillSummary): ReactNode {
  const { t, money } = useWording();
  if (!total) {
    return (
      <>
        <AppText variant="title" tone="muted">
          {t('home.totalUnavailable')}
        </AppText>
        <AppText variant="meta" tone="muted">
          {t('bills.summary.ratesDown')}
        </AppText>
      </>
    );
  }
  const { amountMinor, currency, estimated } = total;
  const amount = money(amountMinor, currency);
  if (amountMinor === 0)
    return (
      <AppText variant="title">
        {t(unknownCount > 0 ? 'bills.summary.nothingKnown' : 'bills.summary.nothing')}
      </AppText>
    );
  const tone = shortMinor ? 'warning' : 'positive';
  return (
    <>
      <AppText variant="title">{estimated ? t('bills.summary.about', { amount }) : amount}</AppText>
      <Shares {...total} />
      {shortMinor !== null && (
        <View style={styles.inline}>
          <Icon name={shortMinor ? 'alert-circle' : 'check'} size={15} tone={tone} />
          <AppText tone={tone} style={styles.shrink}>
            {shortMinor
              ? t('bills.summary.short', { amount: money(shortMinor, currency) })
              : t('bills.summary.covered')}
          </AppText>
        </View>
      )}
    </>
  );
}

/** Answers "what must I pay, and can I?". */
export function LeftToPay(): ReactNode {
  const { t } = useWording();
  const online = useOnline();
  const focused = useIsFocused();
  const { data, error, refetch } = useRead(
    'GET /bills/summary',
    {},
    {
      refetchInterval: ({ state }) =>
        focused && online && state.data?.shortMinor === null && RATES_BACK_CHECK_MS,
    },
  );
  // An old total could say that the bills are covered when they no longer are.
  if (error && (online || !data)) return online && <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <Card testID="left-to-pay" style={styles.card}>
      <AppText variant="meta" tone="muted">
        {t('bills.summary.title')}
      </AppText>
      {data ? <Total {...data} /> : <Skeleton width="60%" height={30} />}
      {data && data.unknownCount > 0 && (
        <AppText variant="meta" tone="muted">
          {t('bills.summary.unknown', { count: data.unknownCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  bar: { flexDirection: 'row', gap: 2, marginVertical: space.xs },
  share: { flexBasis: 0, minWidth: 6, height: 6, borderRadius: radius.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  shrink: { flexShrink: 1 },
});
