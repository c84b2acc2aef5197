import type { FailureReason, Language } from '@wallet/core/contract';
import { shortReference } from '@wallet/core/identifiers';
import { moneyText, USD } from '@wallet/core/money';
import type { AccountRow } from '../../ledger/accounts';
import { deliveredBy } from '../../ledger/postings';
import type { TransactionRow } from '../../ledger/transactions';
import type { Mail } from '../../providers/types';
import type { Context } from '../context';

export type MailedReason = Exclude<FailureReason, 'CANCELLED' | 'VOIDED' | 'EXPIRED'>;
export type MailContext = Pick<Context, 'currencies'> & { settings: Pick<Context['settings'], 'operator'> };

export interface Addressee {
  email: string;
  language: Language;
}

interface Wording {
  payment(isBill: boolean, recipient: string, amount?: string): string;
  failed: string;
  returned: string;
  accountEnding(last4: string): string;
  reasons: Record<MailedReason, string>;
  account(account: AccountRow): string;
  moneyBack(amount: string, account: string): string;
  nextStep: string;
  reference: string;
  help: string;
}

const isMain = ({ kind, currency }: AccountRow): boolean => kind === 'main' && currency === USD.code;

const WORDING: Record<Language, Wording> = {
  en: {
    payment: (isBill, recipient, amount) =>
      `Your ${isBill ? 'payment' : 'transfer'}${amount ? ` of ${amount}` : ''} to ${recipient}`,
    failed: 'did not go through',
    returned: 'was returned',
    accountEnding: (last4) => `account ending in ${last4}`,
    reasons: {
      ACCOUNT_NOT_FOUND: 'The account was not found. Check the number before you try again.',
      AMOUNT_REFUSED: 'The amount was not accepted. Check it before you try again.',
      REJECTED: 'The payment was not accepted.',
      RETURNED: 'The payment was sent back after it had arrived.',
      OPERATOR: 'We stopped this payment because we could not confirm that it arrived.',
    },
    account(account) {
      if (account.kind === 'sub') return `your sub-account “${account.name}”`;
      return isMain(account) ? 'your main account' : `your ${account.currency} balance`;
    },
    moneyBack: (amount, account) => `${amount} is back in ${account}. That is all that you paid.`,
    nextStep: 'Open the app to see the receipt and try again.',
    reference: 'Reference',
    help: 'Questions',
  },
  es: {
    payment: (isBill, recipient, amount) =>
      `Tu ${isBill ? 'pago' : 'envío'}${amount ? ` de ${amount}` : ''} a ${recipient}`,
    failed: 'no se realizó',
    returned: 'fue devuelto',
    accountEnding: (last4) => `cuenta con terminación ${last4}`,
    reasons: {
      ACCOUNT_NOT_FOUND: 'No se encontró la cuenta. Revisa el número antes de intentarlo de nuevo.',
      AMOUNT_REFUSED: 'No se aceptó el monto. Revísalo antes de intentarlo de nuevo.',
      REJECTED: 'No se aceptó el pago.',
      RETURNED: 'Devolvieron el pago después de recibirlo.',
      OPERATOR: 'Detuvimos este pago porque no pudimos confirmar que llegó.',
    },
    account(account) {
      if (account.kind === 'sub') return `tu subcuenta “${account.name}”`;
      return isMain(account) ? 'tu cuenta principal' : `tu saldo en ${account.currency}`;
    },
    moneyBack: (amount, account) => `Te devolvimos ${amount} a ${account}. Es todo lo que pagaste.`,
    nextStep: 'Abre la app para ver el comprobante e intentarlo de nuevo.',
    reference: 'Referencia',
    help: 'Dudas',
  },
};

/** Tells of a refunded bill or transfer to Mexico. `account` is the one that the money went back to. */
export function failureMail(
  { currencies, settings: { operator } }: MailContext,
  { email, language }: Addressee,
  { payment, account, reason }: { payment: TransactionRow; account: AccountRow; reason: MailedReason },
): Mail {
  const words = WORDING[language];
  const { counterpartyName = '', bill } = payment.details;
  const isBill = payment.type === 'bill';
  const ending = payment.status === 'reversed' ? words.returned : words.failed;
  const delivered = deliveredBy(payment);
  const sent = moneyText(delivered.amountMinor, currencies.get(delivered.currency));
  const refunded = moneyText(payment.amountMinor + payment.feeMinor, currencies.get(payment.currency));
  const recipient = bill
    ? `${counterpartyName} (${words.accountEnding(bill.accountLast4)})`
    : counterpartyName;
  return {
    to: email,
    subject: `${words.payment(isBill, counterpartyName)} ${ending}`,
    text: [
      `${words.payment(isBill, recipient, sent)} ${ending}. ${words.reasons[reason]}`,
      words.moneyBack(refunded, words.account(account)),
      words.nextStep,
      `${words.reference}: ${shortReference(payment.id)}\n${words.help}: ${operator.name}, ${operator.contact}`,
    ].join('\n\n'),
  };
}
