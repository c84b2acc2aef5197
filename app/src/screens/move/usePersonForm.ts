import { minimumSendMinor } from '@wallet/core/limits';
import { USD } from '@wallet/core/money';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hasCode } from '../../api/errors';
import { useWording } from '../../hooks/resources';
import { useErrorText } from '../../hooks/useErrorText';
import { useSubmit } from '../../hooks/useSubmit';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { useWallet } from '../../state/SessionProvider';

const BLANK = { to: '', amount: '', currency: USD.code, note: '' };

/** What the confirm sheet shows and sends. It is fixed at the look-up, so the name always belongs to the address. */
interface Review {
  maskedName: string;
  body: { to: string; amountMinor: number; currency: string; note?: string };
}

export interface PersonForm {
  typed: typeof BLANK;
  edit: (change: Partial<typeof BLANK>) => void;
  amountMinor?: number;
  amountProblem?: string;
  personProblem?: string;
  /** A failure of the look-up that is not about the person. */
  error: unknown;
  edited: boolean;
  complete: boolean;
  lookingUp: boolean;
  /** Finds the person, then opens the confirm sheet. */
  lookUp: () => void;
  review?: Review;
  closeReview: () => void;
  reset: () => void;
}

/** The form that Send and Request share: a person, an amount and a note. */
export function usePersonForm(): PersonForm {
  const { t, money, currencyOf } = useWording();
  const { api } = useWallet();
  const errorText = useErrorText();
  const [typed, setTyped] = useState(BLANK);
  const [review, setReview] = useState<Review>();
  const { currency } = typed;
  const to = typed.to.trim();
  const { amountMinor, problem } = useTypedAmount(typed.amount, currency);
  const minimumMinor = minimumSendMinor(currencyOf(currency) ?? USD);
  const tooSmall = amountMinor !== undefined && amountMinor < minimumMinor;

  const { run, busy, error, clearError } = useSubmit(async () => {
    if (!amountMinor) return;
    Keyboard.dismiss();
    const { maskedName } = await api.call('POST /users/lookup', { body: { to } });
    setReview({ maskedName, body: { to, amountMinor, currency, note: typed.note.trim() || undefined } });
  });
  const aboutPerson = hasCode(error, 'VALIDATION', 'RECIPIENT_NOT_FOUND');
  const unreadable = hasCode(error, 'VALIDATION') && !error.details.reason;

  return {
    typed,
    edit(change) {
      setTyped((current) => ({ ...current, ...change }));
      clearError();
    },
    amountMinor,
    amountProblem: tooSmall ? t('errors.limits.minimum', { limit: money(minimumMinor, currency) }) : problem,
    personProblem: unreadable ? t('move.personInvalid') : errorText(aboutPerson && error),
    error: aboutPerson ? undefined : error,
    edited: to !== '' || typed.note !== '',
    complete: to !== '' && amountMinor !== undefined && !tooSmall,
    lookingUp: busy,
    lookUp: run,
    review,
    closeReview: () => setReview(undefined),
    reset() {
      setTyped(BLANK);
      setReview(undefined);
    },
  };
}
