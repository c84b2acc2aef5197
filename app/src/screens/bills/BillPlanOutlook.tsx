import type { Account, Payee, PlanPreview } from '@wallet/core/contract';
import { SPREAD_PERCENT } from '@wallet/core/rates';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Lines } from '../../components/Lines';
import { useWording } from '../../hooks/resources';
import { dateText } from '../../text/dates';
import type { BillPlan } from '../../text/plans';
import type { Detail, Wording } from '../../text/wording';

function firstPayment(preview: PlanPreview, { t, money }: Wording): string {
  const { paysAtOnce, nextDate, nextAmountMinor, currency } = preview;
  if (!nextDate || nextAmountMinor === undefined) return t('plans.form.nextBill');
  const when = paysAtOnce ? t('plans.form.now') : dateText(t, nextDate);
  return `${when}, ${money(nextAmountMinor, currency)}`;
}

interface OutlookProps {
  kind: BillPlan['kind'];
  payee: Payee;
  account: Account;
  /** Undefined while it is being worked out. */
  preview: PlanPreview | undefined;
}

/** What a bill plan will do and cost, and its terms as they are mailed. */
export function BillPlanOutlook({ kind, payee, account, preview }: OutlookProps): ReactNode {
  const wording = useWording();
  const { t, money } = wording;
  const debit = preview?.estimate?.debit;
  const exchanges = account.currency !== payee.biller.currency;
  const lines: (Detail | false)[] = [
    kind === 'autopay' && {
      label: t('plans.form.when'),
      value: preview && t('plans.form.daysBefore', { days: preview.businessDaysBeforeDue }),
    },
    exchanges && { label: t('quote.rate'), value: t('plans.form.thatDaysRate', { percent: SPREAD_PERCENT }) },
    { label: t('quote.transferFees'), value: money(0, account.currency) },
    { label: t('plans.form.nextPayment'), value: preview && firstPayment(preview, wording), strong: true },
    exchanges && {
      label: t('plans.form.estimate'),
      value: preview && (debit ? money(debit.amountMinor, debit.currency) : t('plans.form.notKnown')),
    },
  ];
  return (
    <>
      <Card>
        <Lines lines={lines.filter((line) => line !== false)} />
      </Card>
      <AppText variant="meta" tone="muted">
        {preview?.terms.join(' ')}
      </AppText>
    </>
  );
}
