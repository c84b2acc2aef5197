import type { Payee } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { DrawnSecond } from '../../components/DrawnSecond';
import { LinkInHeader } from '../../components/HeaderLink';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { WalletStatusNotice } from '../../components/WalletStatusNotice';
import { useAccounts, useWording } from '../../hooks/resources';
import { useOnline } from '../../state/connectivity';
import type { ScreenProps } from '../routes';
import { AmountCard } from './AmountCard';
import { ConfirmBillSheet } from './ConfirmBillSheet';
import { PastPayments } from './PastPayments';
import { PayeePlans } from './PayeePlans';
import { SampleMark } from './SampleMark';
import { StandingCard } from './StandingCard';
import { useBillForm } from './useBillForm';
import { useStanding } from './useStanding';
import { WithPayee } from './WithPayee';

type PayBillProps = ScreenProps<'PayBill'>;

function PayBillForm({ payee: saved, navigation, route }: PayBillProps & { payee: Payee }): ReactNode {
  const { t, money } = useWording();
  const online = useOnline();
  const live = useStanding(saved);
  const { standing } = live;
  const payee = { ...saved, standing };
  const { biller } = payee;
  const form = useBillForm(payee, route.params);
  const { account, amountMinor, error, locked } = form;
  const [reviewing, setReviewing] = useState(false);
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
          <Button
            label={
              ready
                ? t('bills.reviewAmount', { amount: money(amountMinor, biller.currency) })
                : t('bills.review')
            }
            disabled={!ready || !online}
            onPress={review}
          />
        </>
      }
    >
      <LinkInHeader
        label={t('bills.edit')}
        disabled={locked}
        onPress={() => navigation.navigate('Payee', { payeeId: payee.id })}
      />
      <WalletStatusNotice />
      <StandingCard payee={payee} live={live} />
      <AmountCard biller={biller} standing={standing} form={form} />
      <DrawnSecond>
        <PayeePlans payee={payee} start={{ amountMinor, accountId: account?.id }} disabled={locked} />
        <PastPayments payeeId={payee.id} />
        <SampleMark billers={[biller]} />
      </DrawnSecond>
      {account && amountMinor !== undefined && (
        <ConfirmBillSheet
          open={reviewing}
          payee={payee}
          account={account}
          amountMinor={amountMinor}
          onClose={() => setReviewing(false)}
          onPaid={(id) => navigation.replace('Receipt', { id, justPaid: true })}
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
      {/* Another number is another bill, so nothing typed for the old one stays. */}
      {(payee) => <PayBillForm key={`${payee.id} ${payee.accountNumber}`} {...props} payee={payee} />}
    </WithPayee>
  );
}
