import { useNavigation } from '@react-navigation/native';
import { byUrgency } from '@wallet/core/billRules';
import type { Payee, Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { PillButton } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { DrawnSecond } from '../../components/DrawnSecond';
import { ErrorNotice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TransactionsCard } from '../../components/TransactionsCard';
import { WalletStatusNotice } from '../../components/WalletStatusNotice';
import { useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { useScreenfulFirst } from '../../hooks/useScreenfulFirst';
import { useOnline } from '../../state/connectivity';
import { dayText } from '../../text/dates';
import { summarize } from '../../text/transactionSummary';
import { dotted, type Wording } from '../../text/wording';
import { LeftToPay } from './LeftToPay';
import { PayeeRow } from './PayeeRow';
import { SampleMark } from './SampleMark';

function PayeeRows({ payees }: { payees: Payee[] | undefined }): ReactNode {
  return useScreenfulFirst(payees).map((payee) => <PayeeRow key={payee.id} payee={payee} />);
}

/** What the biller got, if that differs from what left, and how the payment came about. */
function paymentDetail(payment: Transaction, wording: Wording): string {
  const { counterAmountMinor, counterCurrency, planId, adjustment, createdAt } = payment;
  return dotted(
    counterCurrency && counterAmountMinor !== undefined && wording.money(counterAmountMinor, counterCurrency),
    (planId ?? adjustment) && summarize(payment, wording).kind,
    dayText(wording.t, createdAt),
  );
}

export function BillsScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { navigate } = useNavigation();
  const online = useOnline();
  const saved = useRead('GET /payees', {});
  const payees = saved.data && [...saved.data.items].sort((a, b) => byUrgency(a.standing, b.standing));

  return (
    <Screen refreshable>
      <WalletStatusNotice />
      <PaymentNotice />
      {(online || !payees) && <ErrorNotice error={saved.error} onRetry={saved.refetch} />}
      {payees && payees.length > 0 && <LeftToPay />}
      <Card
        list
        title={t('bills.payees')}
        action={<PillButton label={t('titles.Payee')} onPress={() => navigate('Payee')} />}
      >
        {saved.isPending && <SkeletonRows />}
        {payees?.length === 0 && (
          <EmptyNote icon="file-text" title={t('bills.noPayees')} hint={t('bills.noPayeesHint')} />
        )}
        <PayeeRows payees={payees} />
      </Card>
      <DrawnSecond>
        <TransactionsCard
          title={t('bills.payments')}
          filter={{ type: 'bill' }}
          empty={{ icon: 'clock', title: t('bills.noPayments') }}
          rowOf={(payment) => ({ badgeCompleted: true, subtitle: paymentDetail(payment, wording) })}
        />
        <SampleMark billers={payees?.map(({ biller }) => biller) ?? []} />
      </DrawnSecond>
    </Screen>
  );
}
