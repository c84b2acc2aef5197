import type { Account, Payee } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { AmountField } from '../../components/AmountField';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { LinkInHeader } from '../../components/HeaderLink';
import { Notice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useAccounts, useWording } from '../../hooks/resources';
import { useOnline } from '../../state/connectivity';
import { delivered } from '../../text/payouts';
import { dotted } from '../../text/wording';
import type { ScreenProps } from '../routes';
import { usePendingPayment } from './billReads';
import { ConfirmBillSheet } from './ConfirmBillSheet';
import { DueLine } from './DueLine';
import { SampleMark } from './SampleMark';
import { useBillForm } from './useBillForm';
import { PayeeCard, WithPayee } from './WithPayee';

type PayBillProps = ScreenProps<'PayBill'>;

function PayBillForm({
  payee,
  accounts,
  navigation,
  route,
}: PayBillProps & { payee: Payee; accounts: Account[] }): ReactNode {
  const { t, money, amount, accountName } = useWording();
  const online = useOnline();
  const { biller } = payee;
  const form = useBillForm(payee, accounts, route.params);
  const { account, amountMinor, due, error, locked } = form;
  const pending = usePendingPayment(payee);
  const [reviewing, setReviewing] = useState(false);
  const exchanges = account?.currency !== biller.currency;
  const ready = amountMinor !== undefined && error === undefined && !locked;

  function review(): void {
    Keyboard.dismiss();
    form.pin();
    setReviewing(true);
  }

  return (
    <Screen
      footer={
        <>
          {!reviewing && <PaymentNotice />}
          <Button label={t('bills.review')} disabled={!ready || !online} onPress={review} />
        </>
      }
    >
      <LinkInHeader
        label={t('bills.edit')}
        disabled={locked}
        onPress={() => navigation.navigate('Payee', { payeeId: payee.id })}
      />
      <PayeeCard payee={payee} />
      {pending && (
        <Notice
          icon="clock"
          title={t('bills.alreadyOnItsWay', {
            amount: money(delivered(pending).amountMinor, biller.currency),
          })}
          actions={[
            {
              label: t('payment.viewReceipt'),
              onPress: () => navigation.navigate('Receipt', { id: pending.id }),
            },
          ]}
        />
      )}
      <Card>
        <Field
          label={t('common.amount')}
          hint={biller.partial || error ? undefined : t('errors.reasons.fullAmountOnly')}
        >
          <AmountField
            label={t('common.amount')}
            currency={biller.currency}
            value={form.text}
            onChangeText={form.setText}
            error={error}
            disabled={locked}
          />
          <DueLine
            due={due}
            looking={form.lookingUpDue}
            onUse={locked || amountMinor === due?.amountMinor ? undefined : () => form.setText(undefined)}
          />
        </Field>
      </Card>
      {account && (
        <Card>
          <Field
            label={t('bills.payFrom')}
            hint={
              exchanges ? t('bills.willConvert', { from: account.currency, to: biller.currency }) : undefined
            }
          >
            <Chips
              label={t('bills.payFrom')}
              choices={accounts.map((each) => ({ value: each.id, label: accountName(each) }))}
              value={account.id}
              onChange={form.setAccountId}
              disabled={locked}
            />
            <AppText variant="meta" tone="muted">
              {dotted(
                t('common.available', { amount: money(account.balanceMinor, account.currency) }),
                ready &&
                  !exchanges &&
                  t('common.after', { amount: amount(account.balanceMinor - amountMinor, account.currency) }),
              )}
            </AppText>
          </Field>
        </Card>
      )}
      <SampleMark billers={[biller]} />
      {account && amountMinor !== undefined && (
        <ConfirmBillSheet
          open={reviewing}
          payee={payee}
          account={account}
          amountMinor={amountMinor}
          onClose={() => setReviewing(false)}
          onPaid={(id) => navigation.replace('Receipt', { id })}
        />
      )}
    </Screen>
  );
}

export function PayBillScreen(props: PayBillProps): ReactNode {
  const accounts = useAccounts();
  if (!accounts.data) {
    return (
      <Screen>
        <Unloaded error={accounts.error} onRetry={accounts.refetch} />
      </Screen>
    );
  }
  return (
    <WithPayee id={props.route.params.payeeId}>
      {(payee) => <PayBillForm key={payee.id} {...props} payee={payee} accounts={accounts.data.items} />}
    </WithPayee>
  );
}
