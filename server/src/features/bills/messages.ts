import type { Money } from '@wallet/core/contract';
import type { MessageKind } from '../messages/kinds';
import { type Whom, whomIn } from '../payouts/messages';
import type { SeenBill } from './sightings';

export const dueTopic = ({ id }: SeenBill): string => `due:${id}`;
export const shownTopic = ({ id }: SeenBill): string => `shown:${id}`;

interface DueFacts extends Whom {
  left: Money;
  /** The message stays open after a part payment, so it dates its amount. */
  leftOn: string;
  dueDate: string;
  payBy: string;
  /** `late`: Pay by has passed, and the due date has not. */
  when: 'soon' | 'late' | 'overdue';
}

interface ShownFacts extends Whom {
  shown: Money;
  paid: Money;
  paidAt: string;
  pending: boolean;
  /** Whether the payment may have been for the bill before this one. */
  olderThanBill: boolean;
}

export const billDue: MessageKind<DueFacts> = {
  name: 'billDue',
  mail: 'reminders',
  words: {
    en({ left, leftOn, dueDate, payBy, when, ...whom }, say) {
      const { name, account } = whomIn('en', whom);
      const [due, by] = [say.day(dueDate), say.day(payBy)];
      const [title, advice] = (
        {
          soon: [`Pay ${name} by ${by}`, `Pay by ${by} so that it arrives by ${due}.`],
          late: [
            `${name} is due ${due}`,
            `A payment made now may arrive after ${due}, so pay as soon as you can.`,
          ],
          overdue: [
            `${name} was due ${due}`,
            'Pay it as soon as you can, unless you have paid it another way.',
          ],
        } as const
      )[when];
      return {
        title,
        body: `On ${say.day(leftOn)}, ${say.money(left)} was left to pay${account}. ${advice}`,
      };
    },
    es({ left, leftOn, dueDate, payBy, when, ...whom }, say) {
      const { name, account } = whomIn('es', whom);
      const [due, by] = [say.day(dueDate), say.day(payBy)];
      const [title, advice] = (
        {
          soon: [
            `Paga el recibo de ${name} a más tardar el ${by}`,
            `Así llega a tiempo, pues vence el ${due}.`,
          ],
          late: [
            `El recibo de ${name} vence el ${due}`,
            `Un pago hecho ahora podría llegar tarde. Paga en cuanto puedas.`,
          ],
          overdue: [
            `El recibo de ${name} venció el ${due}`,
            'Paga en cuanto puedas, a menos que ya hayas pagado de otra forma.',
          ],
        } as const
      )[when];
      return { title, body: `El ${say.day(leftOn)} faltaba pagar ${say.money(left)}${account}. ${advice}` };
    },
  },
};

export const billStillShown: MessageKind<ShownFacts> = {
  name: 'billStillShown',
  mail: 'always',
  words: {
    en({ shown, paid, paidAt, pending, olderThanBill, ...whom }, say) {
      const { name, account } = whomIn('en', whom);
      const advice = pending
        ? 'That payment is still on its way. You can cancel it or report a problem from its receipt.'
        : olderThanBill
          ? `If that was for an earlier bill, this one still needs paying. Check with ${whom.recipient}.`
          : `Before you pay again, send ${whom.recipient} your proof of payment.`;
      return {
        title: `${name} still shows ${say.money(shown)} due`,
        body: `You paid ${say.money(paid)} on ${say.day(paidAt)}${account}. ${advice}`,
      };
    },
    es({ shown, paid, paidAt, pending, olderThanBill, ...whom }, say) {
      const { name, account } = whomIn('es', whom);
      const advice = pending
        ? 'Ese pago sigue en camino. Desde su comprobante puedes cancelarlo o reportar un problema.'
        : olderThanBill
          ? `Si ese pago fue de un recibo anterior, falta pagar este. Consulta con ${whom.recipient}.`
          : `Antes de pagar otra vez, envía tu comprobante de pago a ${whom.recipient}.`;
      return {
        title: `${name} aún muestra ${say.money(shown)} por pagar`,
        body: `Pagaste ${say.money(paid)} el ${say.day(paidAt)}${account}. ${advice}`,
      };
    },
  },
};
