import type { Account, Payee } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAccounts, useWording } from '../../hooks/resources';
import { useTrackedPayment } from '../../hooks/useMoneyAction';
import { useRead } from '../../hooks/useRead';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { useLanguage } from '../../state/language';
import { countryName } from '../../text/places';
import { dotted } from '../../text/wording';
import { BILL_ICONS } from '../../theme/icons';
import type { ScreenProps } from '../routes';
import { payeeDetail, suggestedAccount } from './billRules';
import { ConfirmBillSheet } from './ConfirmBillSheet';
import { Unloaded } from './Unloaded';

interface BillFormProps {
  payee: Payee;
  accounts: Account[];
  onPaid: (transactionId: string) => void;
}

function BillForm({ payee, accounts, onPaid }: BillFormProps): ReactNode {
  const { t, money, accountName } = useWording();
  const language = useLanguage();
  const { biller } = payee;
  const [text, setText] = useState('');
  const [accountId, setAccountId] = useState<string>();
  const [reviewing, setReviewing] = useState(false);
  const locked = useTrackedPayment() !== undefined;
  const { amountMinor, problem } = useTypedAmount(text, biller.currency);
  const account =
    accounts.find(({ id }) => id === accountId) ?? suggestedAccount(accounts, biller, amountMinor);

  function amountProblem(): string | undefined {
    if (amountMinor === undefined || locked) return problem;
    const inBillCurrency = (minor: number): string => money(minor, biller.currency);
    if (amountMinor < biller.minMinor)
      return t('errors.limits.minimum', { limit: inBillCurrency(biller.minMinor) });
    if (amountMinor > biller.maxMinor)
      return t('errors.limits.maximum', { limit: inBillCurrency(biller.maxMinor) });
    if (account?.currency === biller.currency && amountMinor > account.balanceMinor)
      return t('errors.shortBy', { short: inBillCurrency(amountMinor - account.balanceMinor) });
    return undefined;
  }
  const error = amountProblem();

  function review(): void {
    Keyboard.dismiss();
    // From here a change of balance must not switch the account under the user.
    setAccountId(account?.id);
    setReviewing(true);
  }

  return (
    <Screen
      footer={
        <>
          {!reviewing && <PaymentNotice />}
          <Button
            label={t('bills.review')}
            disabled={!amountMinor || error !== undefined || locked}
            onPress={review}
          />
        </>
      }
    >
      <Card list>
        <Row
          first
          icon={BILL_ICONS[payee.category]}
          title={biller.name}
          subtitle={dotted(countryName(payee.country, language), payeeDetail(t, payee))}
        />
      </Card>
      <Card>
        <Field label={t('receipt.amount')} hint={biller.partial ? undefined : t('bills.fullAmountOnly')}>
          <AmountField
            label={t('receipt.amount')}
            currency={biller.currency}
            value={text}
            onChangeText={setText}
            error={error}
            disabled={locked}
          />
        </Field>
      </Card>
      <Card>
        <Field label={t('bills.payFrom')}>
          <Chips
            label={t('bills.payFrom')}
            choices={accounts.map((each) => ({ value: each.id, label: accountName(each) }))}
            value={account?.id}
            onChange={setAccountId}
            disabled={locked}
          />
        </Field>
        {account && (
          <AppText variant="meta" tone="muted">
            {t('common.available', { amount: money(account.balanceMinor, account.currency) })}
          </AppText>
        )}
      </Card>
      {account && amountMinor !== undefined && (
        <ConfirmBillSheet
          open={reviewing}
          payee={payee}
          account={account}
          amountMinor={amountMinor}
          onClose={() => setReviewing(false)}
          onPaid={onPaid}
        />
      )}
    </Screen>
  );
}

export function PayBillScreen({ navigation, route }: ScreenProps<'PayBill'>): ReactNode {
  const { t } = useWording();
  const payees = useRead('GET /payees', {});
  const accounts = useAccounts();
  const payee = payees.data?.items.find(({ id }) => id === route.params.payeeId);
  if (payee && accounts.data) {
    return (
      <BillForm
        payee={payee}
        accounts={accounts.data.items}
        onPaid={(id) => navigation.replace('Receipt', { id })}
      />
    );
  }
  return (
    <Screen>
      {payees.data && !payee ? (
        <Notice title={t('bills.payeeGone')} />
      ) : (
        <Unloaded read={payee ? accounts : payees} />
      )}
    </Screen>
  );
}
