import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { PillButton, TextLink } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TransactionRow } from '../../components/TransactionRow';
import { useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { useOnline } from '../../state/connectivity';
import { dayText } from '../../text/dates';
import { dotted } from '../../text/wording';
import { PayeeRow } from './PayeeRow';
import { SampleMark } from './SampleMark';

const LATEST_PAYMENTS = 10;
/** Each row asks the network again after every bill event, so a long list would use up the user's calls. */
const ROWS_WITH_AMOUNT_DUE = 12;

export function BillsScreen(): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const online = useOnline();
  const saved = useRead('GET /payees', {});
  const latest = useRead('GET /transactions', { query: { type: 'bill', limit: LATEST_PAYMENTS } });
  const payees = saved.data?.items;
  const payments = latest.data?.items;

  const paymentDetail = ({ counterAmountMinor, counterCurrency, createdAt }: Transaction): string =>
    dotted(
      counterCurrency && counterAmountMinor !== undefined && money(counterAmountMinor, counterCurrency),
      dayText(t, createdAt),
    );

  return (
    <Screen refreshable>
      <PaymentNotice />
      {(online || !payees || !payments) && (
        <ErrorNotice
          error={saved.error ?? latest.error}
          onRetry={() => Promise.all([saved.refetch(), latest.refetch()])}
        />
      )}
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
      <Card
        list
        title={t('bills.payments')}
        action={
          payments?.[0] && (
            <TextLink label={t('common.seeAll')} onPress={() => navigate('Activity', { type: 'bill' })} />
          )
        }
      >
        {latest.isPending && <SkeletonRows />}
        {payments?.length === 0 && <EmptyNote icon="clock" title={t('bills.noPayments')} />}
        {payments?.map((payment) => (
          <TransactionRow
            key={payment.id}
            badgeCompleted
            transaction={payment}
            subtitle={paymentDetail(payment)}
          />
        ))}
      </Card>
      <SampleMark billers={payees?.map(({ biller }) => biller) ?? []} />
    </Screen>
  );
}
