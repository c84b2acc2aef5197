import type { Account, AmountDue, Payee } from '@wallet/core/contract';
import { useState } from 'react';
import { useWording } from '../../hooks/resources';
import { useTrackedPayment } from '../../hooks/useMoneyAction';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { shortfallText } from '../../text/errorText';
import type { StackRoutes } from '../routes';
import { useAmountDue } from './billReads';
import { billerObjection, suggestedAccount } from './billRules';

interface BillForm {
  due: AmountDue | undefined;
  lookingUpDue: boolean;
  text: string;
  /** Undefined goes back to the amount due. */
  setText: (text: string | undefined) => void;
  amountMinor: number | undefined;
  error: string | undefined;
  account: Account | undefined;
  setAccountId: (id: string) => void;
  /** A payment is open, so nothing can be changed. */
  locked: boolean;
  /** Stops a new amount due or balance from changing what the user is reviewing. */
  pin: () => void;
}

/** The amount and the account are suggested until the user sets them, and never changed afterwards. */
export function useBillForm(
  { id, biller }: Payee,
  accounts: Account[],
  earlier: StackRoutes['PayBill'],
): BillForm {
  const wording = useWording();
  const { amount } = wording;
  const { currency } = biller;
  const { due, looking } = useAmountDue(id);
  const locked = useTrackedPayment() !== undefined;
  const filledIn = (minor?: number): string | undefined => (minor ? amount(minor, currency) : undefined);
  const [ownText, setText] = useState(filledIn(earlier.amountMinor));
  const [accountId, setAccountId] = useState(earlier.accountId);

  const text = ownText ?? filledIn(due?.amountMinor) ?? '';
  const { amountMinor, problem } = useTypedAmount(text, currency);
  const account =
    accounts.find((each) => each.id === accountId) ?? suggestedAccount(accounts, biller, amountMinor);

  function error(): string | undefined {
    // The open payment may be this one, which has already lowered the balance and the amount due.
    if (amountMinor === undefined || locked) return problem;
    const heldMinor = account?.currency === currency ? account.balanceMinor : undefined;
    return (
      billerObjection(biller, amountMinor, due, wording) ??
      shortfallText(wording, amountMinor, heldMinor, currency)
    );
  }

  function pin(): void {
    setText(text);
    setAccountId(account?.id);
  }

  return {
    due,
    lookingUpDue: looking,
    text,
    setText,
    amountMinor,
    error: error(),
    account,
    setAccountId,
    locked,
    pin,
  };
}
