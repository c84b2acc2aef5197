import type { FailureReason, Language, Money } from '@wallet/core/contract';
import type { MessageKind } from '../messages/kinds';

export type ToldReason = Exclude<FailureReason, 'CANCELLED' | 'VOIDED' | 'EXPIRED'>;

/** Who a payment is for. `bill` is left out for a transfer. */
export interface Whom {
  recipient: string;
  bill?: { accountLast4: string; beneficiaryName?: string | null | undefined } | undefined;
}

/** `name` is "CFE for Mamá", and `account` " (account ending in 9012)". Use both: one biller may have two payees. */
export function whomIn(language: Language, { recipient, bill }: Whom): { name: string; account: string } {
  if (!bill) return { name: recipient, account: '' };
  const { accountLast4, beneficiaryName } = bill;
  const [forWord, endingIn] =
    language === 'en' ? ['for', 'account ending in'] : ['para', 'cuenta con terminación'];
  return {
    name: beneficiaryName ? `${recipient} ${forWord} ${beneficiaryName}` : recipient,
    account: ` (${endingIn} ${accountLast4})`,
  };
}

/** Migration 006 writes these too. */
interface FailureFacts extends Whom {
  returned: boolean;
  reason: ToldReason;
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
      const { name: to, account } = whomIn('en', { recipient, bill });
      const ending = returned ? 'was returned' : 'did not go through';
      return {
        title: `Your ${payment} to ${to} ${ending}`,
        body: `${say.money(refund)} is back in ${say.account(refund)}. ${REASONS.en[reason]}${bill ? ` It was for the account ending in ${bill.accountLast4}.` : ''}`,
        mail: [
          `Your ${payment} of ${say.money(sent)} to ${to}${account} ${ending}. ${REASONS.en[reason]}`,
          `${say.money(refund)} is back in ${say.account(refund)}. That is all that you paid.`,
          'Open the app to see the receipt and try again.',
        ],
      };
    },
    es({ returned, reason, recipient, bill, sent, refund }, say) {
      const payment = bill ? 'pago' : 'envío';
      const { name: to, account } = whomIn('es', { recipient, bill });
      const ending = returned ? 'fue devuelto' : 'no se realizó';
      return {
        title: `Tu ${payment} a ${to} ${ending}`,
        body: `Te devolvimos ${say.money(refund)} a ${say.account(refund)}. ${REASONS.es[reason]}${bill ? ` Era para la cuenta con terminación ${bill.accountLast4}.` : ''}`,
        mail: [
          `Tu ${payment} de ${say.money(sent)} a ${to}${account} ${ending}. ${REASONS.es[reason]}`,
          `Te devolvimos ${say.money(refund)} a ${say.account(refund)}. Es todo lo que pagaste.`,
          'Abre la app para ver el comprobante e intentarlo de nuevo.',
        ],
      };
    },
  },
};

export const cancelTooLate: MessageKind<Whom & { sent: Money }> = {
  name: 'cancelTooLate',
  mail: 'always',
  words: {
    en({ sent, ...whom }, say) {
      const { name, account } = whomIn('en', whom);
      return {
        title: `Your ${whom.bill ? 'payment' : 'transfer'} to ${name} could not be cancelled`,
        body: `Your request came too late: ${say.money(sent)} had already arrived${account}. You can report a problem from its receipt.`,
      };
    },
    es({ sent, ...whom }, say) {
      const { name, account } = whomIn('es', whom);
      return {
        title: `No se pudo cancelar tu ${whom.bill ? 'pago' : 'envío'} a ${name}`,
        body: `Tu solicitud llegó tarde: ya se habían entregado ${say.money(sent)}${account}. Puedes reportar un problema desde el comprobante.`,
      };
    },
  },
};
