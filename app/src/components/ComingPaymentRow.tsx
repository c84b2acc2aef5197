import type { ReactNode } from 'react';
import type { ComingPayment } from '../hooks/useComingPayments';
import { useReceiptContext } from '../hooks/useReceiptContext';
import { dateText } from '../text/dates';
import { listedAccountName } from '../text/plans';
import { deadlineRemark } from '../text/standing';
import { billName } from '../text/transactionSummary';
import { dotted } from '../text/wording';
import { BILL_ICONS } from '../theme/icons';
import { type Remark, Row } from './Row';

/** A bill that the user must pay, with its button, or one that a plan will pay, and whether it can. */
export function ComingPaymentRow({
  coming,
  onPress,
}: {
  coming: ComingPayment;
  onPress: () => void;
}): ReactNode {
  const wording = useReceiptContext();
  const { t, money } = wording;
  const { payee, plan, date, amountMinor, currency } = coming;
  const title = billName(payee.biller.name, payee.beneficiaryName);
  const amount = money(amountMinor, currency);
  const row = { icon: BILL_ICONS[payee.category], tint: payee.category, title, onPress };

  if (!plan) {
    const button = { label: t('bills.pay'), spoken: dotted(t('bills.pay'), title), onPress };
    return <Row {...row} subtitle={amount} highlight={deadlineRemark(t, payee.standing)} button={button} />;
  }
  const funds: Remark = plan.covered
    ? { text: t('plans.covered'), tone: 'positive' }
    : { text: t('plans.notCovered'), tone: 'warning' };
  return (
    <Row
      {...row}
      subtitle={t(`home.planned.${plan.kind}`, {
        date: date && dateText(t, date),
        account: listedAccountName(plan.accountId, wording),
      })}
      amount={amount}
      remark={plan.covered === null ? undefined : funds}
    />
  );
}
