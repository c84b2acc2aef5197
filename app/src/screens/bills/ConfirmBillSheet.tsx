import type { Account, ErrorDetails, Payee } from '@wallet/core/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { hasCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { MoneySheet } from '../../components/ConfirmSheets';
import { Disclosure } from '../../components/Disclosure';
import { Notice } from '../../components/Notice';
import { QuoteBar } from '../../components/QuoteParts';
import { useWording } from '../../hooks/resources';
import { useLiveQuote } from '../../hooks/useLiveQuote';
import { useMoneyAction } from '../../hooks/useMoneyAction';
import { dateTimeText } from '../../text/dates';
import { shortfallText } from '../../text/errorText';
import { payeeDetail } from '../../text/standing';
import { dotted, type Wording } from '../../text/wording';
import { excessText } from './billRules';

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

/** Why a payment needs a second confirmation, and when the earlier one was made. */
function repeatWords(
  details: ErrorDetails,
  { t, money }: Wording,
): { title: string; detail: string | undefined } {
  const { duplicate, earlierMinor = 0, remainingMinor = 0, currency = '', at } = details;
  const cause = duplicate === 'moreThanLeft' && remainingMinor === 0 ? 'nothingLeft' : duplicate;
  const blanks = { amount: money(earlierMinor, currency), left: money(remainingMinor, currency) };
  return {
    title: cause ? t(`bills.duplicate.${cause}`, blanks) : t('errors.codes.DUPLICATE_PAYMENT'),
    detail: at && t('bills.duplicateDetail', { when: dateTimeText(t, at) }),
  };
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
  // Once it is sent, this payment is itself part of the standing.
  const excess =
    action.locked || repeated ? undefined : excessText(biller, payee.standing, amountMinor, wording);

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
          {excess && <Notice title={excess} />}
          {/* A button of its own, so that a stray second tap on Pay cannot confirm the repeat. */}
          {repeated && (
            <Notice
              {...repeatWords(earlier, wording)}
              actions={[
                { label: t('bills.payAgain'), disabled: action.disabled || !price, onPress: () => pay(true) },
              ]}
            />
          )}
          {exchanges && <QuoteBar live={live} locked={action.locked} />}
        </>
      }
    >
      {(price || live.status === 'loading') && <Disclosure quote={price} />}
      <AppText variant="meta" tone="muted">
        {deliveryText(t, biller.deliveryBusinessDays)}
      </AppText>
    </MoneySheet>
  );
}
