import { SPREAD_PERCENT } from '@wallet/core/rates';
import type { Phrasing } from '../../messages/kinds';
import type { BlockedFacts, PlanFacts, TermsFacts } from '../facts';
import { capitalized, exchanges, type PlanWords, present, rateLine, sentences } from './planWords';

function payeeOf({ payee }: PlanFacts): string {
  return `${payee?.billerName}${payee?.beneficiaryName ? ` para ${payee.beneficiaryName}` : ''}`;
}

const fullPayeeOf = (plan: PlanFacts): string =>
  `${payeeOf(plan)} (cuenta con terminación ${plan.payee?.accountLast4})`;

function nameOf(plan: PlanFacts, say: Phrasing): string {
  return {
    autopay: () => `tu pago automático a ${payeeOf(plan)}`,
    scheduledBill: () => `tu pago programado a ${payeeOf(plan)}`,
    targetRate: () => `tu objetivo de ${rateLine(plan)}`,
    payday: () => `tu plan de día de pago para ${say.account(plan.to)}`,
  }[plan.kind]();
}

function whatItDoes({ plan, businessDaysBeforeDue }: TermsFacts, say: Phrasing): string {
  const [from, to] = [say.account(plan.from), say.account(plan.to)];
  const amount = plan.amount && say.money(plan.amount);
  switch (plan.kind) {
    case 'autopay':
      return `Pagamos lo que falte de cada recibo de ${fullPayeeOf(plan)}, hasta ${amount}, desde ${from}, ${businessDaysBeforeDue} días hábiles antes de que venza. No pagamos un recibo más alto: te avisamos.`;
    case 'scheduledBill':
      return sentences(
        `Pagamos ${amount} a ${fullPayeeOf(plan)} desde ${from} el ${say.day(plan.date ?? '')}${plan.dayOfMonth ? `, y después el día ${plan.dayOfMonth} de cada mes` : ''}.`,
        (plan.dayOfMonth ?? 0) > 28 && 'En un mes más corto se usa su último día.',
      );
    case 'targetRate':
      return sentences(
        `Cuando tu tipo de cambio se mantenga un minuto en ${rateLine(plan)} o mejor,`,
        amount ? `convertimos ${amount} de ${from} a ${to}, una sola vez.` : 'te avisamos, una sola vez.',
        `El plan termina el ${say.day(plan.endsOn ?? '')}.`,
      );
    case 'payday':
      return sentences(
        `Cuando llegue tu sueldo, ${exchanges(plan) ? 'convertimos' : 'pasamos'} ${amount ?? `el ${plan.percent}% de ese sueldo`} desde ${from} a ${to}${amount ? ', una vez por cada fecha de pago' : ''}.`,
        'Primero va lo que debas en tu tarjeta, los recibos que esperan dinero y los planes de día de pago más antiguos. Si no queda suficiente del sueldo, lo omitimos y te avisamos.',
      );
  }
}

const HOW_LONG = {
  autopay: 'mientras el recibo siga vigente',
  scheduledBill: 'dentro de los 7 días siguientes a su fecha',
  targetRate: 'mientras se mantenga el tipo de cambio',
  payday: 'dentro de las 24 horas siguientes a tu sueldo',
};

function whyNot({ plan, reason, passedOver, amount, short }: BlockedFacts, say: Phrasing): string {
  const sum = amount ? say.money(amount) : 'el monto';
  const from = say.account(plan.from);
  const later = (text: string): string | false => !passedOver && text;
  switch (reason) {
    case 'funds':
      return passedOver
        ? `No hubo suficiente a tiempo en ${from}.`
        : `${short ? `Faltan ${say.money(short)}` : 'Falta dinero'} en ${from}${amount ? ` para ${sum}` : ''}. Se hará si el dinero llega ${HOW_LONG[plan.kind]}.`;
    case 'rate':
      return sentences(
        'No hemos tenido un tipo de cambio confiable.',
        later('Seguirá solo en cuanto lo tengamos.'),
      );
    case 'walletHeld':
      return sentences(
        'Los pagos de tu billetera están detenidos.',
        later('Contáctanos para saber por qué.'),
      );
    case 'aboveMaximum':
      return sentences(
        `${capitalized(sum)} supera tu máximo${plan.amount ? ` de ${say.money(plan.amount)}` : ''}.`,
        later('Págalo tú, o sube el máximo.'),
      );
    case 'lookupFailed':
      return 'No pudimos consultar cuánto debes, y el pago automático nunca adivina. Revisa tu recibo y págalo tú si está por vencer.';
    case 'billUnknown':
      return 'La compañía no nos dice cuánto debes, y el pago automático nunca adivina. Revisa el número de cuenta y paga tú el recibo si está por vencer.';
    case 'noDueDate':
      return `La compañía muestra ${sum} sin fecha de vencimiento, y el pago automático nunca adivina. Págalo tú si está por vencer.`;
    case 'maybePaid':
      return sentences(
        'Puede que este recibo ya esté pagado.',
        later('No pagaremos nada hasta que quede claro.'),
      );
    case 'repeat':
      return sentences(
        `Pagar ${sum} ahora podría repetir un pago que ya hiciste. Si de todos modos quieres pagarlo, hazlo en la app.`,
        later('Si no omites este recibo, pagaremos lo que aún falte cuando ese pago tenga 7 días.'),
      );
    case 'amountRefused':
      return plan.payee
        ? `La compañía no acepta que se le pague aquí ${sum}.`
        : `No se puede convertir ${sum}.`;
    case 'billerGone':
      return 'La compañía ya no acepta pagos desde esta billetera. Págale por otro medio.';
    case 'paymentFailed':
      return 'Su pago no llegó, y no lo vuelve a hacer.';
    case 'doesNotFit':
      return `No quedó suficiente de tu sueldo para ${sum}, así que no tomamos nada.`;
    case 'paused':
      return 'El plan estaba en pausa.';
    case 'tooLate':
      return 'Su plazo pasó antes de que pudiéramos hacerlo. Lo sentimos.';
    case 'accountNotFound':
      return 'La compañía no encontró la cuenta. Revisa el número y luego reanuda el plan o crea uno nuevo.';
  }
}

export const spanish: PlanWords = {
  terms(facts, say) {
    const { plan, changed, next } = facts;
    const pays = plan.amount !== undefined || plan.percent !== undefined;
    const when = next?.atOnce ? 'ahora' : next?.date && `el ${say.day(next.date)}`;
    return {
      title: `${capitalized(nameOf(plan, say))} ${changed ? 'cambió' : 'está listo'}`,
      body: whatItDoes(facts, say),
      mail: present(
        whatItDoes(facts, say),
        next &&
          sentences(
            when && `El próximo pago es ${when}: ${say.money(plan.payee ? next.credit : next.debit)}.`,
            exchanges(plan) && `Estimado: ${say.money(next.debit)} por ${say.money(next.credit)}.`,
          ),
        pays &&
          (exchanges(plan)
            ? `Usa el tipo de cambio de ese momento, con nuestro margen habitual de ${SPREAD_PERCENT}%. No hay otra comisión.`
            : 'No hay comisión.'),
        pays &&
          `No retenemos dinero. Si falta en ${say.account(plan.from)}, no tomamos nada de otra cuenta: te avisamos, y lo hacemos si el dinero llega ${HOW_LONG[plan.kind]}.`,
        'Puedes cambiar, pausar o terminar el plan en la app cuando quieras.',
      ),
    };
  },

  upcoming: ({ plan, date, amount, estimate, short }, say) => ({
    title: `Pagaremos a ${payeeOf(plan)} el ${say.day(date)}`,
    body: sentences(
      `${say.money(amount)}${estimate ? `, unos ${say.money(estimate)},` : ''} desde ${say.account(plan.from)}.`,
      short && `Faltan ${say.money(short)}. Agrega dinero antes de ese día.`,
    ),
  }),

  done({ plan, debit, credit, rate }, say) {
    const [spent, got] = [say.money(debit), say.money(credit)];
    if (plan.payee)
      return {
        title: `${got} va en camino a ${payeeOf(plan)}`,
        body: `Tu pago ${plan.kind === 'autopay' ? 'automático' : 'programado'} tomó ${spent} de ${say.account(plan.from)}${rate ? `, a ${rateLine(plan, rate)}` : ''}.`,
      };
    const who = plan.kind === 'payday' ? 'Tu plan de día de pago puso' : 'Se alcanzó tu objetivo y pusimos';
    return {
      title: `${rate ? 'Convertimos' : 'Apartamos'} ${spent}`,
      body: `${who} ${got} en ${say.account(plan.to)}${rate ? `, a ${rateLine(plan, rate)}` : ''}.`,
    };
  },

  blocked(facts, say) {
    const { plan, reason, passedOver, date } = facts;
    const waits = ['funds', 'rate', 'walletHeld', 'maybePaid'].includes(reason)
      ? 'está en espera'
      : 'necesita tu atención';
    const missed = `no se hizo${date ? ` el ${say.day(date)}` : ''}`;
    const state = reason === 'accountNotFound' ? 'está en pausa' : passedOver ? missed : waits;
    return { title: `${capitalized(nameOf(plan, say))} ${state}`, body: whyNot(facts, say) };
  },

  reached: ({ plan, rate }) => ({
    title: `Tu tipo de cambio llegó a ${rateLine(plan)}`,
    body: `Estaba en ${rateLine(plan, rate)} cuando lo vimos. Abre la app para convertir al tipo de cambio del momento.`,
  }),

  expired: ({ plan }, say) => ({
    title: `${capitalized(nameOf(plan, say))} terminó`,
    body: `Pasaron sus 30 días${plan.amount ? ' y no se convirtió nada' : ''}. Puedes crear otro en la app.`,
  }),
};
