import { spanProblem } from '@wallet/core/statementSpan';
import { Refusal } from '../../refusal';
import type { Context } from '../context';
import type { HandlersUnder } from '../handler';
import { statementOf } from './statement';

const LAST_DAY = '9998-12-31';

export function statementRoutes({ db }: Context): HandlersUnder<'/statement'> {
  return {
    'GET /statement': async ({ actorId, query: { from, to } }) => {
      const problem = spanProblem({ from, to });
      if (problem === 'backwards') throw Refusal.ofField('to', 'Must not be before from');
      if (to > LAST_DAY) throw Refusal.ofField('to', 'Is too far ahead');
      if (problem) throw Refusal.ofField('to', 'A statement covers up to 12 months');
      return statementOf(db, actorId, from, to);
    },
  };
}
