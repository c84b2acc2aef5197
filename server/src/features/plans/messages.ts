import type { Language } from '@wallet/core/contract';
import { MAX_PLANS } from '@wallet/core/limits';
import { DAY_MS } from '../../clock';
import type { MessageKind } from '../messages/kinds';
import type { BlockedFacts, DoneFacts, TargetFacts, TermsFacts, UpcomingFacts } from './facts';
import { english } from './wording/english';
import type { PlanWords } from './wording/planWords';
import { spanish } from './wording/spanish';

export const PLAN_WORDS: Record<Language, PlanWords> = { en: english, es: spanish };

const wordsFor = <Part extends keyof PlanWords>(part: Part): Record<Language, PlanWords[Part]> => ({
  en: english[part],
  es: spanish[part],
});

export const planTerms: MessageKind<TermsFacts> = {
  name: 'planTerms',
  mail: 'always',
  mailCap: { limit: 2 * MAX_PLANS, withinMs: DAY_MS },
  words: wordsFor('terms'),
};

export const planUpcoming: MessageKind<UpcomingFacts> = {
  name: 'planUpcoming',
  mail: 'reminders',
  words: wordsFor('upcoming'),
};

export const planDone: MessageKind<DoneFacts> = { name: 'planDone', mail: 'always', words: wordsFor('done') };

export const planBlocked: MessageKind<BlockedFacts> = {
  name: 'planBlocked',
  mail: 'always',
  words: wordsFor('blocked'),
};

export const rateReached: MessageKind<TargetFacts> = {
  name: 'rateReached',
  mail: 'reminders',
  words: wordsFor('reached'),
};

export const targetExpired: MessageKind<TargetFacts> = {
  name: 'targetExpired',
  mail: 'reminders',
  words: wordsFor('expired'),
};
