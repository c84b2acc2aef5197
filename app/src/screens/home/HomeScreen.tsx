import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TransactionRow } from '../../components/TransactionRow';
import { useAccounts } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../state/connectivity';
import { Balances } from './Balances';
import { FailureAlerts } from './FailureAlerts';
import { Overview } from './Overview';

const LATEST_COUNT = 5;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const online = useOnline();
  const accounts = useAccounts();
  const latest = useRead('GET /transactions', { query: { limit: LATEST_COUNT } });
  const transactions = latest.data?.items;

  return (
    <Screen refreshable>
      <PaymentNotice />
      <FailureAlerts />
      {online && (
        <ErrorNotice
          error={accounts.error ?? latest.error}
          onRetry={() => Promise.all([accounts.refetch(), latest.refetch()])}
        />
      )}
      <Overview accounts={accounts.data} outdated={online && accounts.isError} />
      {accounts.data && <Balances accounts={accounts.data.items} />}
      <Card
        list
        title={t('home.latest')}
        action={<TextLink label={t('common.seeAll')} onPress={() => navigate('Activity')} />}
      >
        {!transactions && <SkeletonRows />}
        {transactions?.length === 0 && (
          <EmptyNote icon="inbox" title={t('transaction.none')} hint={t('home.noneHint')} />
        )}
        {transactions?.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
      </Card>
    </Screen>
  );
}
