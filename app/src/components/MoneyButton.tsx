import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveQuote } from '../hooks/useLiveQuote';
import type { MoneyActionState } from '../hooks/useMoneyAction';
import { type Action, Button } from './Button';
import { ErrorNotice, Notice } from './Notice';
import { PaymentNotice } from './PaymentNotice';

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
