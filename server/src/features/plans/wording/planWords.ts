import { shortRateText } from '@wallet/core/rates';
import type { Phrasing, Words } from '../../messages/kinds';
import type { BlockedFacts, DoneFacts, PlanFacts, TargetFacts, TermsFacts, UpcomingFacts } from '../facts';

/** Everything that plans say, in one language. */
export interface PlanWords {
  terms(facts: TermsFacts, say: Phrasing): Words & { mail: string[] };
  upcoming(facts: UpcomingFacts, say: Phrasing): Words;
  done(facts: DoneFacts, say: Phrasing): Words;
  blocked(facts: BlockedFacts, say: Phrasing): Words;
  reached(facts: TargetFacts, say: Phrasing): Words;
  expired(facts: TargetFacts, say: Phrasing): Words;
}

/** "1 USD = 18.10 MXN", by default of the target. */
export function rateLine({ from, to, targetRate = '' }: PlanFacts, rate = targetRate): string {
  return `1 ${from.currency} = ${shortRateText(rate)} ${to.currency}`;
}

export const exchanges = ({ from, to }: PlanFacts): boolean => from.currency !== to.currency;

/** The parts that apply. */
export function present(...parts: (string | false | undefined)[]): string[] {
  return parts.filter((part) => typeof part === 'string' && part !== '') as string[];
}

export const sentences = (...parts: (string | false | undefined)[]): string => present(...parts).join(' ');

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
