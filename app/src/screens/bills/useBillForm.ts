import type { Account, Payee } from '@wallet/core/contract';
import { useState } from 'react';
import { useWording } from '../../hooks/resources';
import { useTrackedPayment } from '../../hooks/useMoneyAction';
import { useTypedAmount } from '../../hooks/useTypedAmount';
import { shortfallText } from '../../text/errorText';
import type { StackRoutes } from '../routes';
import { objectionText } from './billRules';
import { usePayingAccount } from './usePayingAccount';

export interface BillForm {
  text: string;
  setText: (text: string) => void;
  amountMinor: number | undefined;
  error: string | undefined;
  account: Account | undefined;
  setAccountId: (id: string) => void;
  /** A payment is open, so nothing can be changed. */
  locked: boolean;
  /** Stops a new amount due or balance from changing what the user is reviewing. */
  pin: () => void;
}

/** What is left, or an earlier payment's amount if it was for this number and is not more than that. */
function offeredMinor(
  { accountNumber, biller, standing: { leftMinor, suggestion } }: Payee,
  again: StackRoutes['PayBill']['again'],
): number | undefined {
  const againMinor = again?.accountNumber === accountNumber ? again.amountMinor : undefined;
  if (leftMinor === null && !suggestion) return againMinor;
  const fits = againMinor && biller.partial && againMinor < (suggestion?.amountMinor ?? 0);
  return fits ? againMinor : suggestion?.amountMinor;
}

/** The amount and the account are suggested until the user sets them, and never changed afterwards. */
export function useBillForm(payee: Payee, earlier: StackRoutes['PayBill']): BillForm {
  const wording = useWording();
  const { biller, standing } = payee;
  const { currency } = biller;
  const locked = useTrackedPayment() !== undefined;
  const [ownText, setText] = useState<string>();
  const [accountId, setAccountId] = useState(earlier.accountId);

  const offered = offeredMinor(payee, earlier.again);
  const text = ownText ?? (offered ? wording.amount(offered, currency) : '');
  const { amountMinor, problem } = useTypedAmount(text, currency);
  const account = usePayingAccount(biller, accountId, amountMinor);

  function error(): string | undefined {
    // The open payment may be this one, which has already lowered the balance and the amount due.
    if (amountMinor === undefined || locked) return problem;
    const heldMinor = account?.currency === currency ? account.balanceMinor : undefined;
    return (
      objectionText(biller, amountMinor, standing.due, wording) ??
      shortfallText(wording, amountMinor, heldMinor, currency)
    );
  }

  function pin(): void {
    setText(text);
    setAccountId(account?.id);
  }

  return { text, setText, amountMinor, error: error(), account, setAccountId, locked, pin };
}
