import type { Transaction } from '@wallet/core/contract';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/Button';
import { useRead } from '../../hooks/useRead';
import { delivered } from '../../text/payouts';
import type { ScreenProps } from '../routes';

/** What the user can do about a refunded payment, the likeliest first. */
export function useNextSteps(
  transaction: Transaction | undefined,
  navigation: ScreenProps<'Receipt'>['navigation'],
): Action[] {
  const { t } = useTranslation();
  const refunded = transaction?.refund && transaction;
  const payees = useRead('GET /payees', {}, { enabled: refunded?.type === 'bill' }).data?.items;

  if (refunded?.type === 'xborder') {
    return [{ label: t('receipt.next.sendAgain'), onPress: () => navigation.replace('Mexico') }];
  }
  if (!refunded?.bill || !payees) return [];

  const { bill, counterpartyId, failureReason, debitAccountId: accountId } = refunded;
  const payee = payees.find(({ id }) => id === counterpartyId);
  if (!payee) {
    const onPress = (): void => navigation.replace('Payee', { billerId: bill.billerId });
    return [{ label: t('receipt.next.addPayee'), onPress }];
  }
  const payeeId = payee.id;
  if (failureReason === 'AMOUNT_REFUSED') {
    const onPress = (): void => navigation.replace('PayBill', { payeeId, accountId });
    return [{ label: t('receipt.next.checkAmount'), onPress }];
  }
  const payAgain: Action = {
    label: t('receipt.next.payAgain'),
    onPress: () =>
      navigation.replace('PayBill', { payeeId, accountId, amountMinor: delivered(refunded).amountMinor }),
  };
  const checkNumber: Action = {
    label: t('receipt.next.checkNumber'),
    onPress: () => navigation.navigate('Payee', { payeeId }),
  };
  const numberInDoubt =
    failureReason === 'ACCOUNT_NOT_FOUND' && payee.accountNumber.endsWith(bill.accountLast4);
  return numberInDoubt ? [checkNumber, payAgain] : [payAgain];
}
