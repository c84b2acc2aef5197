import { useNavigation } from '@react-navigation/native';
import type { Transaction } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useRead } from '../../hooks/useRead';
import { useReceiptContext } from '../../hooks/useReceiptContext';
import { useOnline } from '../../state/connectivity';
import { dayText } from '../../text/dates';
import { delivered } from '../../text/payouts';
import { nameOfAccount } from '../../text/receipt/context';
import { summarize } from '../../text/transactionSummary';
import { dotted } from '../../text/wording';

const SHOWN = 5;

/** In the biller's currency, to hold beside the bill. */
function PastPayment({ payment }: { payment: Transaction }): ReactNode {
  const context = useReceiptContext();
  const { t, money } = context;
  const { navigate } = useNavigation();
  const { id, createdAt, confirmation, planId } = payment;
  const { kind, tags, undone } = summarize(payment, context);
  const { amountMinor, currency } = delivered(payment);
  const tag = tags.at(-1);
  const detail =
    confirmation && !undone
      ? t('bills.past.confirmation', { confirmation })
      : t('receipt.details.from', { name: nameOfAccount('debit', payment, context) });
  return (
    <Row
      title={dayText(t, createdAt)}
      subtitle={dotted(planId && kind, detail)}
      amount={money(amountMinor, currency)}
      amountTone={undone ? 'muted' : 'text'}
      spoken={dotted(...tags.map(({ label }) => label))}
      onPress={() => navigate('Receipt', { id })}
    >
      {tag && <Badge {...tag} />}
    </Row>
  );
}

/** The latest payments to a payee's account at its biller, or nothing before the first. */
export function PastPayments({ payeeId }: { payeeId: string }): ReactNode {
  const { t } = useReceiptContext();
  const { navigate } = useNavigation();
  const online = useOnline();
  const { data, error, refetch } = useRead('GET /transactions', { query: { payeeId, limit: SHOWN } });
  const payments = data?.items.filter(({ adjustment }) => !adjustment) ?? [];
  if (payments.length === 0) return online && <ErrorNotice error={error} onRetry={refetch} />;
  const seeAll = <TextLink label={t('common.seeAll')} onPress={() => navigate('Activity', { payeeId })} />;
  return (
    <Card list title={t('bills.past.title')} action={seeAll}>
      {payments.map((payment) => (
        <PastPayment key={payment.id} payment={payment} />
      ))}
    </Card>
  );
}
