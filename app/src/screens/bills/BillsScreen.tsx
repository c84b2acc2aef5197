import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { PillButton } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TransactionsCard } from '../../components/TransactionsCard';
import { useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../state/connectivity';
import { dayText } from '../../text/dates';
import { dotted } from '../../text/wording';
import { PayeeRow } from './PayeeRow';
import { SampleMark } from './SampleMark';

/** Each row asks the network again after every bill event, so a long list would use up the user's calls. */
const ROWS_WITH_AMOUNT_DUE = 12;

export function BillsScreen(): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const online = useOnline();
  const saved = useRead('GET /payees', {});
  const payees = saved.data?.items;

  const paymentDetail = ({ counterAmountMinor, counterCurrency, createdAt }: Transaction): string =>
    dotted(
      counterCurrency && counterAmountMinor !== undefined && money(counterAmountMinor, counterCurrency),
      dayText(t, createdAt),
    );

  return (
    <Screen refreshable>
      <PaymentNotice />
      {(online || !payees) && <ErrorNotice error={saved.error} onRetry={saved.refetch} />}
      <Card
        list
        title={t('bills.payees')}
        action={<PillButton label={t('titles.Payee')} onPress={() => navigate('Payee')} />}
      >
        {saved.isPending && <SkeletonRows />}
        {payees?.length === 0 && (
          <EmptyNote icon="file-text" title={t('bills.noPayees')} hint={t('bills.noPayeesHint')} />
        )}
        {payees?.map((payee, index) => (
          <PayeeRow key={payee.id} payee={payee} looksUpDue={index < ROWS_WITH_AMOUNT_DUE} />
        ))}
      </Card>
      <TransactionsCard
        title={t('bills.payments')}
        filter={{ type: 'bill' }}
        empty={{ icon: 'clock', title: t('bills.noPayments') }}
        rowOf={(payment) => ({ badgeCompleted: true, subtitle: paymentDetail(payment) })}
      />
      <SampleMark billers={payees?.map(({ biller }) => biller) ?? []} />
    </Screen>
  );
}
