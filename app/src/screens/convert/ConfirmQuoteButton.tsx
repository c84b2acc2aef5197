import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MoneyButton } from '../../components/MoneyButton';
import { QuoteBar } from '../../components/QuoteParts';
import type { LiveQuote } from '../../hooks/useLiveQuote';
import type { MoneyAction } from '../../hooks/useMoneyAction';

interface ConfirmQuoteButtonProps {
  action: MoneyAction<'POST /fx/confirm' | 'POST /xborder/send'>;
  live: LiveQuote;
  disabled: boolean;
}

/** Pays the quote that is on screen, and no other. Its rate and countdown stand above, where nothing scrolls them away. */
export function ConfirmQuoteButton({ action, live, disabled }: ConfirmQuoteButtonProps): ReactNode {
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
      <QuoteBar live={live} locked={action.locked} />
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
