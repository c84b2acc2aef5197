import type { FailureReason, Language, Money, Transaction } from '@wallet/core/contract';
import type { MessageKind } from '../messages/kinds';

export type ToldReason = Exclude<FailureReason, 'CANCELLED' | 'VOIDED' | 'EXPIRED'>;

/** Migration 006 writes these too. */
interface FailureFacts {
  returned: boolean;
  reason: ToldReason;
  recipient: string;
  bill: Transaction['bill'];
  sent: Money;
  refund: Money & { accountName?: string };
}

const REASONS: Record<Language, Record<ToldReason, string>> = {
  en: {
    ACCOUNT_NOT_FOUND: 'The account was not found. Check the number before you try again.',
    AMOUNT_REFUSED: 'The amount was not accepted. Check it before you try again.',
    REJECTED: 'The payment was not accepted.',
    RETURNED: 'The payment was sent back after it had arrived.',
    OPERATOR: 'We stopped this payment because we could not confirm that it arrived.',
  },
  es: {
    ACCOUNT_NOT_FOUND: 'No se encontró la cuenta. Revisa el número antes de intentarlo de nuevo.',
    AMOUNT_REFUSED: 'No se aceptó el monto. Revísalo antes de intentarlo de nuevo.',
    REJECTED: 'No se aceptó el pago.',
    RETURNED: 'Devolvieron el pago después de recibirlo.',
    OPERATOR: 'Detuvimos este pago porque no pudimos confirmar que llegó.',
  },
};

export const paymentFailed: MessageKind<FailureFacts> = {
  name: 'paymentFailed',
  mail: 'always',
  words: {
    en({ returned, reason, recipient, bill, sent, refund }, say) {
      const payment = bill ? 'payment' : 'transfer';
      const to = `${recipient}${bill?.beneficiaryName ? ` for ${bill.beneficiaryName}` : ''}`;
      const account = bill ? ` (account ending in ${bill.accountLast4})` : '';
      const ending = returned ? 'was returned' : 'did not go through';
      return {
        title: `Your ${payment} to ${to} ${ending}`,
        body: `${say.money(refund)} is back in ${say.account(refund)}. ${REASONS.en[reason]}`,
        mail: [
          `Your ${payment} of ${say.money(sent)} to ${to}${account} ${ending}. ${REASONS.en[reason]}`,
          `${say.money(refund)} is back in ${say.account(refund)}. That is all that you paid.`,
          'Open the app to see the receipt and try again.',
        ],
      };
    },
    es({ returned, reason, recipient, bill, sent, refund }, say) {
      const payment = bill ? 'pago' : 'envío';
      const to = `${recipient}${bill?.beneficiaryName ? ` para ${bill.beneficiaryName}` : ''}`;
      const account = bill ? ` (cuenta con terminación ${bill.accountLast4})` : '';
      const ending = returned ? 'fue devuelto' : 'no se realizó';
      return {
        title: `Tu ${payment} a ${to} ${ending}`,
        body: `Te devolvimos ${say.money(refund)} a ${say.account(refund)}. ${REASONS.es[reason]}`,
        mail: [
          `Tu ${payment} de ${say.money(sent)} a ${to}${account} ${ending}. ${REASONS.es[reason]}`,
          `Te devolvimos ${say.money(refund)} a ${say.account(refund)}. Es todo lo que pagaste.`,
          'Abre la app para ver el comprobante e intentarlo de nuevo.',
        ],
      };
    },
  },
};
