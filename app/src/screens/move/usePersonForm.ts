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
import { useFigure } from '../convert/useFigure';
import type { StackRoutes } from '../routes';

const BLANK = { to: '', currency: USD.code, note: '' };
/** Ten digits, alone or after one of Mexico's prefixes. The server has the last word. */
const MAYBE_MEXICAN = /^(?:(?:\+|00|011)?521?|04[45])?\d{10}$/;

/** What the confirm sheet shows and sends. It is fixed at the look-up, so the name always belongs to the address. */
interface Review {
  maskedName: string;
  /** As typed. A person paid before has none to show. */
  address?: string;
  body: { to: string; amountMinor: number; currency: string; note?: string };
}

export interface PersonForm {
  typed: typeof BLANK;
  edit: (change: Partial<typeof BLANK>) => void;
  /** Set while `typed.to` is the id of a person paid before. */
  knownName?: string;
  amountText: string;
  typeAmount: (text: string) => void;
  amountMinor?: number;
  amountProblem?: string;
  personProblem?: string;
  /** What was typed is no user's, and may be a number in Mexico. */
  mayBeInMexico: boolean;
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
export function usePersonForm(start: StackRoutes['Send'] = {}): PersonForm {
  const { t, money, currencyOf } = useWording();
  const { api } = useWallet();
  const errorText = useErrorText();
  const [typed, setTyped] = useState({
    ...BLANK,
    to: start.person?.to ?? '',
    currency: start.currency ?? USD.code,
  });
  const [review, setReview] = useState<Review>();
  const { currency } = typed;
  const to = typed.to.trim();
  const knownName = to === start.person?.to ? start.person.maskedName : undefined;
  const figure = useFigure({ currency, amountMinor: start.amountMinor });
  const { amountMinor, problem } = useTypedAmount(figure.textIn(currency), currency);
  const minimumMinor = minimumSendMinor(currencyOf(currency) ?? USD);
  const tooSmall = amountMinor !== undefined && amountMinor < minimumMinor;

  const { run, busy, error, clearError } = useSubmit(async () => {
    if (!amountMinor) return;
    Keyboard.dismiss();
    const { maskedName } = await api.call('POST /users/lookup', { body: { to } });
    setReview({
      maskedName,
      address: knownName ? undefined : to,
      body: { to, amountMinor, currency, note: typed.note.trim() || undefined },
    });
  });
  const aboutPerson = hasCode(error, 'VALIDATION', 'RECIPIENT_NOT_FOUND');
  const unreadable = hasCode(error, 'VALIDATION') && !error.details.reason;

  return {
    typed,
    edit(change) {
      setTyped((current) => ({ ...current, ...change }));
      clearError();
    },
    knownName,
    amountText: figure.textIn(currency),
    typeAmount: (text) => figure.type(currency, text),
    amountMinor,
    amountProblem: tooSmall ? t('errors.limits.minimum', { limit: money(minimumMinor, currency) }) : problem,
    personProblem: unreadable ? t('move.personInvalid') : errorText(aboutPerson && error),
    mayBeInMexico:
      (unreadable || hasCode(error, 'RECIPIENT_NOT_FOUND')) && MAYBE_MEXICAN.test(to.replace(/[^\w+@]/g, '')),
    error: aboutPerson ? undefined : error,
    edited: (to !== '' && !knownName) || typed.note !== '',
    complete: to !== '' && amountMinor !== undefined && !tooSmall,
    lookingUp: busy,
    lookUp: run,
    review,
    closeReview: () => setReview(undefined),
    reset() {
      setTyped(BLANK);
      figure.type(BLANK.currency, '');
      setReview(undefined);
    },
  };
}
