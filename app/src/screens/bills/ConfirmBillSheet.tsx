import type { Account, Payee } from '@wallet/core/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { hasCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { MoneySheet } from '../../components/ConfirmSheets';
import { Disclosure } from '../../components/Disclosure';
import { Notice } from '../../components/Notice';
import { QuoteCountdown, QuoteProblem } from '../../components/QuoteParts';
import { useWording } from '../../hooks/resources';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { dateTimeText } from '../../text/dates';
import { shortfallText } from '../../text/errorText';
import { dotted } from '../../text/wording';
import { payeeDetail } from './billRules';

interface ConfirmBillSheetProps {
  open: boolean;
  payee: Payee;
  account: Account;
  /** In the biller's currency. */
  amountMinor: number;
  onClose: () => void;
  onPaid: (transactionId: string) => void;
}

function deliveryText(t: TFunction, days: number): string {
  if (days > 1) return t('bills.arrivesInDays', { days });
  return t(days === 1 ? 'bills.arrivesNextDay' : 'bills.arrivesToday');
}

/** The disclosure that comes before a bill payment, and the button that pays. */
export function ConfirmBillSheet({
  open,
  payee,
  account,
  amountMinor,
  onClose,
  onPaid,
}: ConfirmBillSheetProps): ReactNode {
  const wording = useWording();
  const { t, money, accountName } = wording;
  const { biller } = payee;
  const { currency } = account;
  const bill = { payeeId: payee.id, accountId: account.id, amountMinor };
  const exchanges = currency !== biller.currency;
  const live = useLiveQuote('POST /bills/quote', open && exchanges ? bill : undefined);
  const paidOn = exchanges ? live : undefined;
  const action = useMoneyAction('POST /bills/pay', { open, quote: paidOn, onDone: ({ id }) => onPaid(id) });
  const earlier = hasCode(action.error, 'DUPLICATE_PAYMENT') ? action.error.details : undefined;
  const repeated = earlier !== undefined;

  const { quote } = live;
  const price = exchanges
    ? quote
    : { from: currency, to: currency, debitMinor: amountMinor, creditMinor: amountMinor, feeMinor: 0 };
  const totalMinor = price && price.debitMinor + price.feeMinor;
  const total = totalMinor === undefined ? undefined : money(totalMinor, currency);
  const shortfall = action.locked
    ? undefined
    : shortfallText(wording, totalMinor, account.balanceMinor, currency);
  const delivery = (
    <AppText variant="meta" tone="muted">
      {deliveryText(t, biller.deliveryBusinessDays)}
    </AppText>
  );

  function pay(allowDuplicate: boolean): void {
    if (totalMinor === undefined || (exchanges && !live.take())) return;
    action.submit(
      { body: { ...bill, quoteId: quote?.id, allowDuplicate } },
      { amountMinor: totalMinor, currency },
    );
  }

  return (
    <MoneySheet
      open={open}
      onClose={onClose}
      title={t('bills.payBiller', { biller: biller.name })}
      subtitle={dotted(payeeDetail(t, payee), t('bills.fromAccount', { account: accountName(account) }))}
      action={action}
      confirm={{
        quote: paidOn,
        hideError: repeated,
        disabled: repeated || shortfall !== undefined,
        label: total ? t('bills.payTotal', { total }) : t('bills.pay'),
        onPress: () => pay(false),
      }}
      notices={
        <>
          {shortfall && <Notice tone="negative" title={shortfall} />}
          {/* A button of its own, so that a stray second tap on Pay cannot confirm the repeat. */}
          {repeated && (
            <Notice
              title={t('errors.codes.DUPLICATE_PAYMENT')}
              detail={earlier.at && t('bills.duplicateDetail', { when: dateTimeText(t, earlier.at) })}
              actions={[
                { label: t('bills.payAgain'), disabled: action.disabled || !price, onPress: () => pay(true) },
              ]}
            />
          )}
        </>
      }
    >
      {exchanges && <QuoteProblem live={live} />}
      {(price || live.status === 'loading') && <Disclosure quote={price} />}
      {exchanges ? (
        <QuoteCountdown live={live} locked={action.locked}>
          {delivery}
        </QuoteCountdown>
      ) : (
        delivery
      )}
    </MoneySheet>
  );
}
