import { useNavigation } from '@react-navigation/native';
import type { Payee } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { useWording } from '../../hooks/resources';
import { delivered } from '../../text/payouts';
import { dotted } from '../../text/wording';
import { BILL_ICONS } from '../../theme/icons';
import { useAmountDue, usePendingPayment } from './billReads';
import { dueWords, payeeDetail } from './billRules';

/** A saved payee and what is due. It opens Pay bill. */
export function PayeeRow({ payee, looksUpDue }: { payee: Payee; looksUpDue: boolean }): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const lookUp = useAmountDue(payee.id, looksUpDue);
  const due = looksUpDue ? lookUp.due : undefined;
  const pending = usePendingPayment(payee);
  const amount = due && due.amountMinor > 0 && money(due.amountMinor, due.currency);
  const covered = amount && pending && delivered(pending).amountMinor >= due.amountMinor;
  const when = covered ? ({ text: t('bills.due.covered'), tone: 'link' } as const) : due && dueWords(t, due);

  return (
    <Row
      chevron
      icon={BILL_ICONS[payee.category]}
      title={payee.biller.name}
      subtitle={payeeDetail(t, payee)}
      spoken={dotted(amount, when?.text)}
      onPress={() => navigate('PayBill', { payeeId: payee.id })}
    >
      {lookUp.looking && <Skeleton width={72} height={12} />}
      {amount && (
        <AppText variant="strong" align="right" tabular>
          {amount}
        </AppText>
      )}
      {when && (
        <AppText variant="meta" align="right" tone={when.tone}>
          {when.text}
        </AppText>
      )}
    </Row>
  );
}
