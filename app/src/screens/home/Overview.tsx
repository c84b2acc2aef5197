import { useNavigation } from '@react-navigation/native';
import type { Account, AccountList } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Tappable } from '../../components/Tappable';
import { useWording } from '../../hooks/resources';
import { useOnline } from '../../state/connectivity';
import { asOfText } from '../../text/dates';
import { dotted } from '../../text/wording';
import { space } from '../../theme';
import type { IconName } from '../../theme/icons';

const LONG_TOTAL = 14;
/** In points at normal text size: what the four quick buttons need side by side. */
const ROOM_FOR_FOUR = 300;

function QuickButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale < ROOM_FOR_FOUR ? '50%' : '25%';
  return (
    <Tappable label={label} onPress={onPress} style={[styles.quick, { minWidth }]}>
      <IconDisc name={icon} size={44} />
      <AppText variant="label" align="center" style={styles.quickLabel}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** What the sub-accounts hold, in each of their currencies. */
function setAside(accounts: Account[]): [currency: string, minor: number][] {
  const sums = new Map<string, number>();
  for (const { kind, currency, balanceMinor } of accounts)
    if (kind === 'sub' && balanceMinor > 0) sums.set(currency, (sums.get(currency) ?? 0) + balanceMinor);
  return [...sums];
}

function Total({ accounts, current }: { accounts: AccountList | undefined; current: boolean }): ReactNode {
  const { t, money } = useWording();
  if (!accounts) return <Skeleton width="60%" height={30} />;
  if (!accounts.total) {
    return (
      <>
        <AppText variant="title" tone="muted">
          {t('home.totalUnavailable')}
        </AppText>
        <AppText variant="meta" tone="muted">
          {t(current ? 'home.totalUnavailableDetail' : 'home.totalUnreachable')}
        </AppText>
      </>
    );
  }
  const total = money(accounts.total.amountMinor, accounts.total.currency);
  const aside = setAside(accounts.items).map(([currency, minor]) => money(minor, currency));
  return (
    <>
      <AppText testID="total" variant={total.length > LONG_TOTAL ? 'title' : 'hero'}>
        {total}
      </AppText>
      {aside.length > 0 && (
        <AppText variant="meta" tone="muted">
          {t('home.setAside', { amount: aside.join(' + ') })}
        </AppText>
      )}
    </>
  );
}

/** `outdated`: the last try to fetch the balances failed, so their time is shown. */
export function Overview({
  accounts,
  outdated,
}: {
  accounts: AccountList | undefined;
  outdated: boolean;
}): ReactNode {
  const { t } = useWording();
  const { navigate } = useNavigation();
  const online = useOnline();
  return (
    <Card>
      <View style={styles.total}>
        <AppText variant="meta" tone="muted">
          {dotted(t('home.total'), outdated && accounts && asOfText(t, accounts.asOf))}
        </AppText>
        <Total accounts={accounts} current={online && !outdated} />
      </View>
      <View style={styles.quickRow}>
        <QuickButton icon="send" label={t('home.send')} onPress={() => navigate('Send')} />
        <QuickButton icon="download" label={t('home.request')} onPress={() => navigate('Request')} />
        <QuickButton icon="refresh-cw" label={t('home.convert')} onPress={() => navigate('Convert')} />
        <QuickButton
          icon="file-text"
          label={t('home.payBill')}
          onPress={() => navigate('Tabs', { screen: 'Bills' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { minHeight: 56, gap: 1, justifyContent: 'space-between' },
  quickRow: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  quick: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
  quickLabel: { fontSize: 12 },
});
