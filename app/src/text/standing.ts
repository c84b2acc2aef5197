import type { Payee, Standing } from '@wallet/core/contract';
import type { TFunction } from 'i18next';
import type { Tone } from '../theme';
import type { IconName } from '../theme/icons';
import { dateText } from './dates';
import { dotted } from './wording';

interface StandingRemark {
  text: string;
  tone: Tone;
  icon?: IconName;
}

/** After a failed look-up, the figures by the last one that worked. */
export function figuresOf(standing: Standing): Pick<Standing, 'due' | 'leftMinor' | 'payBy' | 'daysToPayBy'> {
  return standing.lastKnown ?? standing;
}

/** By when the user must pay what is left. The days are counted by the server. */
export function deadlineRemark(t: TFunction, standing: Standing): StandingRemark {
  const { due, payBy, daysToPayBy = 0 } = figuresOf(standing);
  if (!due?.dueDate || !payBy) return { text: t('bills.due.undated'), tone: 'muted' };
  const date = dateText(t, due.dueDate);
  if (standing.state === 'overdue') return { text: t('bills.due.past', { date }), tone: 'negative' };
  if (standing.state !== 'dueSoon') return { text: t('bills.due.on', { date }), tone: 'muted' };
  const when = daysToPayBy <= 0 ? 'today' : daysToPayBy === 1 ? 'tomorrow' : 'payBy';
  return { text: t(`bills.due.${when}`, { date: dateText(t, payBy) }), tone: 'warning' };
}

/** Where a payee's bill stands, in a few words. */
export function standingRemark(t: TFunction, standing: Standing): StandingRemark {
  const { state, planned, lastPaid } = standing;
  if (planned && (state === 'planned' || state === 'unknown')) {
    const text = t(`bills.planned.${planned.kind}`, { date: dateText(t, planned.date) });
    return { text, tone: 'link', icon: planned.kind === 'autopay' ? 'repeat' : 'calendar' };
  }
  switch (state) {
    case 'paid':
      return lastPaid
        ? {
            text: t('bills.states.paid', { date: dateText(t, lastPaid.at) }),
            tone: 'positive',
            icon: 'check',
          }
        : { text: t('bills.states.nothingDue'), tone: 'muted' };
    case 'onItsWay':
      return { text: t('bills.states.onItsWay'), tone: 'link' };
    case 'cancelling':
    case 'stillShown':
    case 'failed':
      return { text: t(`bills.states.${state}`), tone: 'warning' };
    case 'unknown':
    case 'nothingDue':
      return { text: t(`bills.states.${state}`), tone: 'muted' };
    default:
      return deadlineRemark(t, standing);
  }
}

/** The amount that `standingRemark` speaks of, if there is one. */
export function standingMinor(standing: Standing): number | undefined {
  const { state, cancellingMinor, onItsWayMinor, planned } = standing;
  if (state === 'cancelling') return cancellingMinor;
  if (state === 'onItsWay') return onItsWayMinor;
  if (state === 'unknown') return planned?.amountMinor;
  return figuresOf(standing).leftMinor || undefined;
}

/** `For Mamá`, or the kind of service for the user's own bill. */
export function payeeOwner(t: TFunction, { beneficiaryName, category }: Payee): string {
  return beneficiaryName ? t('bills.forName', { name: beneficiaryName }) : t(`bills.categories.${category}`);
}

/** `For Mamá · ••4471` */
export function payeeDetail(t: TFunction, payee: Payee): string {
  return dotted(payeeOwner(t, payee), `••${payee.accountNumber.slice(-4)}`);
}
