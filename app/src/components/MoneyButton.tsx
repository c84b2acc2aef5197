import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { LiveQuote } from '../hooks/useLiveQuote';
import type { MoneyAction, MoneyActionState } from '../hooks/useMoneyAction';
import { type Action, Button } from './Button';
import { ErrorNotice, Notice } from './Notice';
import { PaymentNotice } from './PaymentNotice';
import { QuoteProblem } from './QuoteParts';

export interface MoneyButtonProps extends Action {
  action: MoneyActionState;
  /** The quote being paid on. The button waits for one, and stays tappable after expiry so that it can prompt. */
  quote?: LiveQuote;
  /** The screen shows this refusal itself. */
  hideError?: boolean;
}

/** The button that moves money, under whatever must be said first. Put it in a `Screen` or `Sheet` footer. */
export function MoneyButton({ action, quote, hideError, disabled, ...button }: MoneyButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!action.busy && <PaymentNotice />}
      {!hideError && <ErrorNotice error={action.error} />}
      {quote?.refreshPrompted && !action.locked && (
        <Notice
          icon="clock"
          title={t('quote.expiredTitle')}
          detail={t('quote.expiredDetail')}
          actions={[{ label: t('quote.refresh'), onPress: quote.refresh }]}
        />
      )}
      <Button
        {...button}
        busy={action.busy}
        disabled={disabled || action.disabled || (quote && !quote.quote)}
      />
    </>
  );
}

interface ConfirmQuoteButtonProps {
  action: MoneyAction<'POST /fx/confirm' | 'POST /xborder/send'>;
  live: LiveQuote;
  /** The quote whose rate is on screen, if that is not `live`. */
  shown?: LiveQuote;
  disabled: boolean;
}

/** Pays the quote that is on screen, and no other. Why there is none is said here, where no keyboard covers it. */
export function ConfirmQuoteButton({
  action,
  live,
  shown = live,
  disabled,
}: ConfirmQuoteButtonProps): ReactNode {
  const { t } = useTranslation();
  function confirm(): void {
    Keyboard.dismiss();
    const quote = live.take();
    if (!quote) return;
    const { id, debitMinor, feeMinor, from } = quote;
    action.submit({ body: { quoteId: id } }, { amountMinor: debitMinor + feeMinor, currency: from });
  }
  return (
    <>
      <QuoteProblem live={shown} />
      <MoneyButton
        action={action}
        quote={live}
        label={t('common.confirm')}
        disabled={disabled}
        onPress={confirm}
      />
    </>
  );
}
