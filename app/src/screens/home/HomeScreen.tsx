import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawnSecond } from '../../components/DrawnSecond';
import { ErrorNotice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { TransactionsCard } from '../../components/TransactionsCard';
import { useAccounts } from '../../hooks/resources';
import { RATES_BACK_CHECK_MS } from '../../hooks/useRate';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../state/connectivity';
import { Balances } from './Balances';
import { ComingUp } from './ComingUp';
import { FailedPayments } from './FailedPayments';
import { Overview } from './Overview';
import { WalletNotices } from './WalletNotices';

const LATEST_COUNT = 5;

/** Apart from Home, which would otherwise be drawn again whenever the user leaves it. */
function AskUntilRatesAreBack(): ReactNode {
  useRead(
    'GET /accounts',
    {},
    { refetchOnMount: false, refetchInterval: useIsFocused() && RATES_BACK_CHECK_MS },
  );
  return null;
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const accounts = useAccounts();

  return (
    <Screen refreshable>
      {online && accounts.data?.total === null && <AskUntilRatesAreBack />}
      <PaymentNotice />
      <WalletNotices />
      <FailedPayments />
      {online && <ErrorNotice error={accounts.error} onRetry={accounts.refetch} />}
      <Overview accounts={accounts.data} outdated={online && accounts.isError} />
      {accounts.data && <Balances accounts={accounts.data.items} />}
      <DrawnSecond>
        <ComingUp />
        <TransactionsCard
          title={t('home.latest')}
          count={LATEST_COUNT}
          empty={{ icon: 'inbox', title: t('transaction.none'), hint: t('home.noneHint') }}
        />
      </DrawnSecond>
    </Screen>
  );
}
