import type { Payee, PlanPreview } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { hasCode } from '../../api/errors';
import { AmountField } from '../../components/AmountField';
import { Chips } from '../../components/Chips';
import { WriteSheet } from '../../components/ConfirmSheets';
import { DateField } from '../../components/DateField';
import { Field } from '../../components/Field';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useWording } from '../../hooks/resources';
import { usePlanPreview } from '../../hooks/usePlanPreview';
import { useWrite } from '../../hooks/useWrite';
import { dateText } from '../../text/dates';
import { obstacleText } from '../../text/plans';
import { payeeDetail } from '../../text/standing';
import type { Wording } from '../../text/wording';
import { BillPlanOutlook } from './BillPlanOutlook';
import { PayFrom } from './PayFrom';
import { type BillPlanForm, type BillPlanSource, useBillPlanForm } from './useBillPlanForm';

const REPEATS = ['once', 'monthly'] as const;

function maximumHint({ biller, standing: { recentBillsMinor } }: Payee, { t, amount }: Wording): string {
  const askFirst = t('plans.form.askFirst');
  if (recentBillsMinor.length === 0) return askFirst;
  const low = amount(Math.min(...recentBillsMinor), biller.currency);
  const high = amount(Math.max(...recentBillsMinor), biller.currency);
  return `${t(low === high ? 'plans.form.lastBill' : 'plans.form.lastBills', { low, high })} ${askFirst}`;
}

/** A button that pays at once says so. */
function confirmLabel(
  { kind, plan }: BillPlanSource,
  preview: PlanPreview | undefined,
  { t, money }: Wording,
): string {
  const verb = plan ? 'save' : kind;
  if (!preview?.paysAtOnce || preview.nextAmountMinor === undefined) return t(`plans.form.confirm.${verb}`);
  return t(`plans.form.confirmAndPay.${verb}`, { amount: money(preview.nextAmountMinor, preview.currency) });
}

function ScheduleFields({ source, form }: { source: BillPlanSource; form: BillPlanForm }): ReactNode {
  const { t } = useWording();
  const { payBy } = source.payee.standing;
  const { plan } = source;
  const date = form.date ?? plan?.nextDate ?? (plan?.kind === 'scheduledBill' ? plan.date : '');
  const late = payBy !== undefined && date > payBy && Boolean(source.payee.standing.leftMinor);
  return (
    <>
      <DateField
        {...form.days}
        label={t('plans.form.day')}
        hint={late ? t('plans.form.late', { date: dateText(t, payBy) }) : undefined}
        error={form.dateError}
        value={date}
        firstShown={form.days.min}
        onChange={(picked) => form.change({ date: picked })}
      />
      <Chips
        label={t('plans.form.howOften')}
        choices={REPEATS.map((value) => ({ value, label: t(`plans.form.${value}`) }))}
        value={form.monthly ? 'monthly' : 'once'}
        onChange={(value) => form.change({ monthly: value === 'monthly' })}
      />
    </>
  );
}

/** Sets up or changes autopay, or a payment on another day. */
export function BillPlanSheet({ onClose, ...source }: BillPlanSource & { onClose: () => void }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { kind, payee, plan } = source;
  const form = useBillPlanForm(source);
  const { account, terms } = form;
  const { preview, error, retry } = usePlanPreview(terms, plan?.id);
  const create = useWrite('POST /plans', onClose);
  const update = useWrite('PATCH /plans/{id}', onClose);
  const amountLabel = t(kind === 'autopay' ? 'plans.form.maximum' : 'common.amount');

  function save(): void {
    if (!terms) return;
    if (!plan) return create.run({ body: terms });
    const { accountId } = terms;
    // A date that is sent again would be a new one, and may have passed.
    const body =
      terms.kind === 'autopay'
        ? { accountId, maxMinor: terms.maxMinor }
        : { accountId, amountMinor: terms.amountMinor, monthly: terms.monthly, date: form.date };
    update.run({ params: { id: plan.id }, body });
  }

  return (
    <WriteSheet
      open
      tall
      title={t(`plans.form.titles.${kind}`, { biller: payee.biller.name })}
      subtitle={payeeDetail(t, payee)}
      confirm={{ label: confirmLabel(source, preview, wording), disabled: !preview, onPress: save }}
      write={plan ? update : create}
      onClose={onClose}
    >
      <Field label={amountLabel} hint={kind === 'autopay' ? maximumHint(payee, wording) : undefined}>
        <AmountField
          label={amountLabel}
          currency={payee.biller.currency}
          value={form.text}
          onChangeText={(text) => form.change({ text })}
          error={form.amountError}
        />
      </Field>
      {kind === 'scheduledBill' && <ScheduleFields source={source} form={form} />}
      {account && <PayFrom account={account} onChange={(accountId) => form.change({ accountId })} />}
      <ErrorNotice error={error} onRetry={hasCode(error, 'LIMIT', 'VALIDATION') ? undefined : retry} />
      {preview?.waiting && <Notice title={obstacleText(preview.waiting, wording)} />}
      {account && terms && !error && (
        <BillPlanOutlook kind={kind} payee={payee} account={account} preview={preview} />
      )}
    </WriteSheet>
  );
}
