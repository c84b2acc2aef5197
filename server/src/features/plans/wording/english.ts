import { SPREAD_PERCENT } from '@wallet/core/rates';
import type { Phrasing } from '../../messages/kinds';
import type { BlockedFacts, PlanFacts, TermsFacts } from '../facts';
import { capitalized, exchanges, type PlanWords, present, rateLine, sentences } from './planWords';

function payeeOf({ payee }: PlanFacts): string {
  return `${payee?.billerName}${payee?.beneficiaryName ? ` for ${payee.beneficiaryName}` : ''}`;
}

const fullPayeeOf = (plan: PlanFacts): string =>
  `${payeeOf(plan)} (account ending in ${plan.payee?.accountLast4})`;

function nameOf(plan: PlanFacts, say: Phrasing): string {
  return {
    autopay: () => `your autopay to ${payeeOf(plan)}`,
    scheduledBill: () => `your scheduled payment to ${payeeOf(plan)}`,
    targetRate: () => `your target of ${rateLine(plan)}`,
    payday: () => `your payday plan for ${say.account(plan.to)}`,
  }[plan.kind]();
}

function whatItDoes({ plan, businessDaysBeforeDue }: TermsFacts, say: Phrasing): string {
  const [from, to] = [say.account(plan.from), say.account(plan.to)];
  const amount = plan.amount && say.money(plan.amount);
  switch (plan.kind) {
    case 'autopay':
      return `We pay what is left of each bill from ${fullPayeeOf(plan)}, up to ${amount}, from ${from}, ${businessDaysBeforeDue} business days before it is due. We do not pay a higher bill: we tell you instead.`;
    case 'scheduledBill':
      return sentences(
        `We pay ${amount} to ${fullPayeeOf(plan)} from ${from} on ${say.day(plan.date ?? '')}${plan.dayOfMonth ? `, and then on day ${plan.dayOfMonth} of every month` : ''}.`,
        (plan.dayOfMonth ?? 0) > 28 && 'A shorter month uses its last day.',
      );
    case 'targetRate':
      return sentences(
        `Once your rate has held at ${rateLine(plan)} or better for a minute,`,
        amount ? `we convert ${amount} from ${from} to ${to}, once.` : 'we tell you, once.',
        `The plan ends on ${say.day(plan.endsOn ?? '')}.`,
      );
    case 'payday':
      return sentences(
        `When your wages arrive, we ${exchanges(plan) ? 'convert' : 'move'} ${amount ?? `${plan.percent}% of them`} from ${from} to ${to}${amount ? ', once for each pay date' : ''}.`,
        'What you owe on your card, bills that wait for money and older payday plans go first. If too little of the wage is left, we skip it and tell you.',
      );
  }
}

const HOW_LONG = {
  autopay: 'while the bill stands',
  scheduledBill: 'within 7 days of its date',
  targetRate: 'while the rate holds',
  payday: 'within 24 hours of your wages',
};

function whyNot({ plan, reason, passedOver, amount, short }: BlockedFacts, say: Phrasing): string {
  const sum = amount ? say.money(amount) : 'the amount';
  const from = say.account(plan.from);
  const later = (text: string): string | false => !passedOver && text;
  switch (reason) {
    case 'funds':
      return passedOver
        ? `There was not enough in ${from} in time.`
        : `${capitalized(from)} is ${short ? say.money(short) : 'too'} short${amount ? ` for ${sum}` : ''}. It goes ahead if the money arrives ${HOW_LONG[plan.kind]}.`;
    case 'rate':
      return sentences('We have had no reliable exchange rate.', later('It goes on by itself once we do.'));
    case 'walletHeld':
      return sentences('Payments from your wallet are on hold.', later('Contact us to learn why.'));
    case 'aboveMaximum':
      return sentences(
        `${capitalized(sum)} is above your maximum${plan.amount ? `, ${say.money(plan.amount)}` : ''}.`,
        later('Pay it yourself, or raise the maximum.'),
      );
    case 'lookupFailed':
      return 'We could not ask the biller what is due, and autopay never guesses. Check your bill, and pay it yourself if it is due.';
    case 'billUnknown':
      return 'The biller does not tell us what is due, and autopay never guesses. Check the account number, and pay the bill yourself if it is due.';
    case 'noDueDate':
      return `The biller shows ${sum} with no due date, and autopay never guesses. Pay it yourself if it is due.`;
    case 'maybePaid':
      return sentences('This bill may already be paid.', later('We pay nothing until that is clear.'));
    case 'repeat':
      return sentences(
        `Paying ${sum} now might repeat a payment that you have made. If you do want to pay it, do so in the app.`,
        later('Unless you skip this bill, we pay what is still left once that payment is 7 days old.'),
      );
    case 'amountRefused':
      return plan.payee
        ? `The biller does not take a payment of ${sum} here.`
        : `${capitalized(sum)} cannot be converted.`;
    case 'billerGone':
      return 'The biller no longer takes payments through this wallet. Pay it another way.';
    case 'paymentFailed':
      return 'Its payment did not arrive, and it does not make one again.';
    case 'doesNotFit':
      return `Too little was left of your wages for ${sum}, so nothing was taken.`;
    case 'paused':
      return 'The plan was paused.';
    case 'tooLate':
      return 'Its time passed before we could make it. We are sorry.';
    case 'accountNotFound':
      return 'The biller did not find the account. Check the number, then resume the plan or set up a new one.';
  }
}

export const english: PlanWords = {
  terms(facts, say) {
    const { plan, changed, next } = facts;
    const pays = plan.amount !== undefined || plan.percent !== undefined;
    const when = next?.atOnce ? 'now' : next?.date && `on ${say.day(next.date)}`;
    return {
      title: `${capitalized(nameOf(plan, say))} ${changed ? 'was changed' : 'is set up'}`,
      body: whatItDoes(facts, say),
      mail: present(
        whatItDoes(facts, say),
        next &&
          sentences(
            when && `It next pays ${when}: ${say.money(plan.payee ? next.credit : next.debit)}.`,
            exchanges(plan) && `Estimate: ${say.money(next.debit)} for ${say.money(next.credit)}.`,
          ),
        pays &&
          (exchanges(plan)
            ? `It uses the exchange rate of that moment, with our usual ${SPREAD_PERCENT}% spread. There is no other fee.`
            : 'There is no fee.'),
        pays &&
          `No money is held. If ${say.account(plan.from)} is short, we take nothing from another account: we tell you, and go ahead if the money arrives ${HOW_LONG[plan.kind]}.`,
        'You can change, pause or end the plan in the app at any time.',
      ),
    };
  },

  upcoming: ({ plan, date, amount, estimate, short }, say) => ({
    title: `We pay ${payeeOf(plan)} on ${say.day(date)}`,
    body: sentences(
      `${say.money(amount)}${estimate ? `, about ${say.money(estimate)},` : ''} from ${say.account(plan.from)}.`,
      short && `That account is ${say.money(short)} short. Add money before then.`,
    ),
  }),

  done({ plan, debit, credit, rate }, say) {
    const [spent, got] = [say.money(debit), say.money(credit)];
    if (plan.payee)
      return {
        title: `${got} is on its way to ${payeeOf(plan)}`,
        body: `${plan.kind === 'autopay' ? 'Autopay' : 'Your scheduled payment'} took ${spent} from ${say.account(plan.from)}${rate ? `, at ${rateLine(plan, rate)}` : ''}.`,
      };
    const who = plan.kind === 'payday' ? 'Your payday plan' : 'Your target was reached, and we';
    return {
      title: `${rate ? 'Converted' : 'Set aside'} ${spent}`,
      body: `${who} put ${got} in ${say.account(plan.to)}${rate ? `, at ${rateLine(plan, rate)}` : ''}.`,
    };
  },

  blocked(facts, say) {
    const { plan, reason, passedOver, date } = facts;
    const waits = ['funds', 'rate', 'walletHeld', 'maybePaid'].includes(reason) ? 'is waiting' : 'needs you';
    const missed = `did not ${plan.payee ? 'pay' : 'run'}${date ? ` on ${say.day(date)}` : ''}`;
    const state = reason === 'accountNotFound' ? 'is paused' : passedOver ? missed : waits;
    return { title: `${capitalized(nameOf(plan, say))} ${state}`, body: whyNot(facts, say) };
  },

  reached: ({ plan, rate }) => ({
    title: `Your rate reached ${rateLine(plan)}`,
    body: `It was ${rateLine(plan, rate)} when we looked. Open the app to convert at the rate of the moment.`,
  }),

  expired: ({ plan }, say) => ({
    title: `${capitalized(nameOf(plan, say))} has ended`,
    body: `Its 30 days are over${plan.amount ? ', and nothing was converted' : ''}. You can set a new one in the app.`,
  }),
};
