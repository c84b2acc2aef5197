import { powerOfTen } from '@wallet/core/money';
import { useEffect, useEffectEvent } from 'react';
import { useWording } from '../../hooks/resources';
import { type LiveQuote, useLiveQuote } from '../../hooks/useLiveQuote';
import type { ConversionForm } from './useConversionForm';

/** Large enough to credit something in any currency. */
const SAMPLE_UNITS = 1000n;

/**
 * `live` prices the typed amount and is the only quote that can be confirmed. Until there is an amount, `sample`
 * supplies the rate to show; nobody can act on it, so it alone renews itself.
 */
export function useConversionQuote(
  { from, to, typed }: ConversionForm,
  amountMinor: number | undefined,
): { live: LiveQuote; sample: LiveQuote } {
  const { currencyOf } = useWording();
  const ends = {
    fromAccountId: from.accountId,
    ...(to.value === to.currency ? { toCurrency: to.currency } : { toAccountId: to.accountId }),
  };
  const sampleMinor = Number(SAMPLE_UNITS * powerOfTen(currencyOf(from.currency)?.decimals ?? 0));
  const live = useLiveQuote(
    'POST /fx/quote',
    amountMinor ? { ...ends, amountMinor, side: typed.side } : undefined,
  );
  const sample = useLiveQuote(
    'POST /fx/quote',
    amountMinor ? undefined : { ...ends, amountMinor: sampleMinor },
  );

  const renewSample = useEffectEvent(sample.refresh);
  useEffect(() => {
    if (sample.status === 'expired') renewSample();
  }, [sample.status]);

  return { live, sample };
}
