import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { PillButton } from '../../components/Button';
import { Card, EmptyNote } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TransactionRow } from '../../components/TransactionRow';
import { useWording } from '../../hooks/resources';
import { useRead } from '../../hooks/useRead';
import { dayText } from '../../text/dates';
import { dotted } from '../../text/wording';
import { BILL_ICONS } from '../../theme/icons';
import { payeeDetail } from './billRules';
import { Unloaded } from './Unloaded';

export function BillsScreen(): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const payees = useRead('GET /payees', {});
  const payments = useRead('GET /transactions', { query: { type: 'bill' } });

  const paymentDetail = ({ counterAmountMinor, counterCurrency, createdAt }: Transaction): string =>
    dotted(
      counterCurrency && counterAmountMinor !== undefined && money(counterAmountMinor, counterCurrency),
      dayText(t, createdAt),
    );

  return (
    <Screen refreshable>
      <Card
        list
        title={t('bills.payees')}
        action={<PillButton label={t('titles.Payee')} onPress={() => navigate('Payee')} />}
      >
        <Unloaded read={payees} />
        {payees.data?.items.length === 0 && (
          <EmptyNote icon="file-text" title={t('bills.noPayees')} hint={t('bills.noPayeesHint')} />
        )}
        {payees.data?.items.map((payee) => (
          <Row
            key={payee.id}
            chevron
            icon={BILL_ICONS[payee.category]}
            title={payee.biller.name}
            subtitle={payeeDetail(t, payee)}
            onPress={() => navigate('PayBill', { payeeId: payee.id })}
          />
        ))}
      </Card>
      <Card list title={t('bills.payments')}>
        <Unloaded read={payments} />
        {payments.data?.items.length === 0 && <EmptyNote icon="clock" title={t('bills.noPayments')} />}
        {payments.data?.items.map((payment) => (
          <TransactionRow
            key={payment.id}
            badgeCompleted
            transaction={payment}
            subtitle={paymentDetail(payment)}
          />
        ))}
      </Card>
    </Screen>
  );
}
