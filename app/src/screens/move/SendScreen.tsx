import type { ReactNode } from 'react';
import { Available } from '../../components/Available';
import { MoneySheet } from '../../components/ConfirmSheets';
import { Notice } from '../../components/Notice';
import { PaymentNotice } from '../../components/PaymentNotice';
import { Screen } from '../../components/Screen';
import { TransferSummary } from '../../components/TransferSummary';
import { WalletStatusNotice } from '../../components/WalletStatusNotice';
import { useAccounts, useBalanceMinor, useWording } from '../../hooks/resources';
import { useLeaveQuestion } from '../../hooks/useLeaveQuestion';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { shortfallText } from '../../text/errorText';
import type { ScreenProps } from '../routes';
import { ContinueButton, PersonFields } from './PersonFields';
import { TransferGate } from './TransferGate';
import { usePartnerName } from './usePartnerName';
import { usePersonForm } from './usePersonForm';

export function SendScreen({ navigation, route }: ScreenProps<'Send'>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const form = usePersonForm(route.params);
  const { review } = form;
  const { currency } = form.typed;
  const balances = useAccounts().data?.items.filter(({ kind }) => kind === 'main');
  const balanceMinor = useBalanceMinor(currency);
  const action = useMoneyAction('POST /transfers', {
    open: review !== undefined,
    onDone: ({ id }) => leave(() => navigation.replace('Receipt', { id })),
  });
  // Leaving does not throw away a payment that is under way.
  const { sheet, leave } = useLeaveQuestion(form.edited && !action.locked);
  const shortfall = action.locked
    ? undefined
    : shortfallText(wording, form.amountMinor, balanceMinor, currency);

  const partner = usePartnerName();

  function sendToMexico(): void {
    const accountId = balances?.find((balance) => balance.currency === currency)?.id;
    const params = { phone: form.typed.to, amountMinor: form.amountMinor, currency, accountId };
    leave(() => navigation.replace('Mexico', params));
  }

  return (
    <TransferGate>
      <Screen
        footer={
          <>
            {!review && <PaymentNotice />}
            <ContinueButton form={form} disabled={action.locked || shortfall !== undefined} />
          </>
        }
      >
        <WalletStatusNotice />
        <PersonFields
          form={form}
          codes={balances?.map((balance) => balance.currency) ?? [currency]}
          shortfall={shortfall}
          locked={action.locked}
          otherWay={
            form.mayBeInMexico && (
              <Notice
                tone="link"
                icon="globe"
                title={t('move.mexico.offer')}
                detail={t('move.mexico.offerDetail', { partner })}
                actions={[{ label: t('titles.Mexico'), onPress: sendToMexico }]}
              />
            )
          }
        >
          <Available minor={balanceMinor} currency={currency} />
        </PersonFields>
        {review && (
          <MoneySheet
            open
            onClose={form.closeReview}
            title={t('move.sendTo', { name: review.maskedName })}
            subtitle={review.address}
            action={action}
            confirm={{
              label: t('move.send'),
              onPress: () => action.submit({ body: review.body }, review.body),
            }}
          >
            <TransferSummary {...review.body} />
          </MoneySheet>
        )}
        {sheet}
      </Screen>
    </TransferGate>
  );
}
