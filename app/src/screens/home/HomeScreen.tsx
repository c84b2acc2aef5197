import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { TransactionsCard } from '../../components/TransactionsCard';
import { useAccounts } from '../../hooks/resources';
import { useOnline } from '../../state/connectivity';
import { Balances } from './Balances';
import { FailedPayments } from './FailedPayments';
import { Overview } from './Overview';

const LATEST_COUNT = 5;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const accounts = useAccounts();

  return (
    <Screen refreshable>
      <PaymentNotice />
      <FailedPayments />
      {online && <ErrorNotice error={accounts.error} onRetry={accounts.refetch} />}
      <Overview accounts={accounts.data} outdated={online && accounts.isError} />
      {accounts.data && <Balances accounts={accounts.data.items} />}
      <TransactionsCard
        title={t('home.latest')}
        count={LATEST_COUNT}
        empty={{ icon: 'inbox', title: t('transaction.none'), hint: t('home.noneHint') }}
      />
    </Screen>
  );
}
