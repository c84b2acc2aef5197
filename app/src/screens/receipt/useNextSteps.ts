import { StackActions, useNavigation } from '@react-navigation/native';
import type { Payee, Transaction } from '@wallet/core/contract';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/Button';
import { useRead } from '../../hooks/useRead';
import { delivered } from '../../text/payouts';
import { figuresOf } from '../../text/standing';
import type { StackRoutes } from '../routes';

interface NextSteps {
  /** The likeliest first. */
  actions: Action[];
  /** Why there is no need to pay again. */
  settled?: string;
}

type Bill = NonNullable<Transaction['bill']>;

function isAccountOf({ billerId, accountNumber, accountLast4 }: Bill, payee: Payee): boolean {
  const sameNumber = accountNumber
    ? payee.accountNumber === accountNumber
    : payee.accountNumber.endsWith(accountLast4);
  return payee.billerId === billerId && sameNumber;
}

/** What the user can do about a refunded payment, as its payee and its bill stand today. */
export function useNextSteps(transaction: Transaction | undefined): NextSteps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refunded = transaction?.refund && transaction;
  const bill = refunded?.bill;
  const payees = useRead('GET /payees', {}, { enabled: bill !== undefined }).data?.items;
  // The account may have been saved again as another payee, or this payee given another number.
  const sameAccount = bill && payees?.find((each) => isAccountOf(bill, each));
  const payee = sameAccount ?? payees?.find(({ id }) => id === refunded?.counterpartyId);
  const payments = useRead(
    'GET /transactions',
    { query: { payeeId: payee?.id, limit: 10 } },
    { enabled: !!payee },
  );

  const step = <Name extends keyof StackRoutes>(
    label: string,
    name: Name,
    params: StackRoutes[Name],
  ): Action => ({
    label,
    onPress: () => navigation.dispatch(StackActions.replace(name, params)),
  });

  if (refunded?.type === 'xborder') {
    const { recipientPhone: phone, amountMinor, currency, debitAccountId: accountId } = refunded;
    // A number that has no wallet must be typed again.
    const params =
      refunded.failureReason === 'ACCOUNT_NOT_FOUND'
        ? undefined
        : { phone, amountMinor, currency, accountId };
    return { actions: [step(t('receipt.next.sendAgain'), 'Mexico', params)] };
  }
  if (!refunded || !bill || !payees) return { actions: [] };

  const { failureReason, debitAccountId: accountId, createdAt } = refunded;
  const { billerId, accountNumber, beneficiaryName } = bill;
  const notFound = failureReason === 'ACCOUNT_NOT_FOUND';
  if (!payee) {
    const params = { billerId, beneficiaryName, accountNumber: notFound ? undefined : accountNumber };
    return { actions: [step(t('receipt.next.addPayee'), 'Payee', params)] };
  }
  // Paying again is offered only once it is known that nobody has.
  if (!payments.data) return { actions: [] };

  const payeeId = payee.id;
  const { leftMinor } = figuresOf(payee.standing);
  const later = payments.data.items.findLast(
    (each) => each.createdAt > createdAt && !each.refund && !each.adjustment,
  );
  if (later) {
    const seeLater = step(t('receipt.next.seeLater'), 'Receipt', { id: later.id });
    const payRest = step(t('receipt.next.payRest'), 'PayBill', { payeeId, accountId });
    return { settled: t('receipt.next.paidSince'), actions: leftMinor ? [payRest, seeLater] : [seeLater] };
  }
  if (!sameAccount) {
    const label = t('receipt.next.payNewNumber', { last4: payee.accountNumber.slice(-4) });
    return { actions: [step(label, 'PayBill', { payeeId, accountId })] };
  }

  const again = { accountNumber: payee.accountNumber, amountMinor: delivered(refunded).amountMinor };
  const payAgain = step(t('receipt.next.payAgain'), 'PayBill', { payeeId, accountId, again });
  if (notFound) {
    const onPress = (): void => navigation.navigate('Payee', { payeeId });
    return { actions: [{ label: t('receipt.next.checkNumber'), onPress }, payAgain] };
  }
  if (leftMinor === 0) return { settled: t('receipt.next.nothingLeft'), actions: [] };
  if (failureReason === 'AMOUNT_REFUSED')
    return { actions: [step(t('receipt.next.checkAmount'), 'PayBill', { payeeId, accountId })] };
  return { actions: [payAgain] };
}
