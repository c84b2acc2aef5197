// Who may call the network about a payout, and when. Whoever sets `calling_until` has the one call until then.
import type { TransactionStatus } from '@wallet/core/contract';
import { batched, UNHURRIED } from '../../db/batcher';
import type { Queryable } from '../../db/database';
import type { TransactionDetails } from '../../ledger/transactions';
import { USUAL_TIMEOUT_MS } from '../../providers/providerClient';
import type { Context } from '../context';
import { FIRST_RETRY_SECONDS, type NetworkName, type PayoutRow, payouts } from './payouts';

const LONGEST_RETRY_SECONDS = 300;
const TAKE_THE_CALL = `calling_until = now() + interval '${USUAL_TIMEOUT_MS + 1500} milliseconds'`;
const NO_CALL = '(calling_until is null or calling_until <= now())';

export type EndedPayout = PayoutRow & { status: TransactionStatus; details: TransactionDetails };

/** Also books the next attempt, twice as far off each time, so that work whose server dies is taken again. */
const claiming = (due: string, order: string): string => `
  update payouts set ${TAKE_THE_CALL}, attempts = attempts + 1,
    next_attempt_at = now() + make_interval(
      secs => least(${FIRST_RETRY_SECONDS} * 2 ^ least(attempts, 20), ${LONGEST_RETRY_SECONDS}))
  where id = any (array(
    select id from payouts where network = $1 and ${due} and next_attempt_at <= now() and ${NO_CALL}
    order by ${order} limit $2 for no key update skip locked))
  returning ${payouts.columns}`;

const CLAIM_UNFINISHED = claiming(`stage <> 'ended'`, 'next_attempt_at');
const CLAIM_RECHECKS = `with claimed as (${claiming(`stage = 'ended' and recheck_at <= $3`, 'recheck_at')})
  select claimed.*, status, details from claimed,
    lateral (select status, details from transactions where id = claimed.id limit 1) as payment`;

/**
 * Acceptance by the network moves no money, so it is one statement in place of the money path. It takes the wallet's
 * lock as that does, and leaves out a payout whose wallet is busy or which has moved on.
 */
const MARK_SUBMITTED = `
  with free as (select id from users where id = any ($2::uuid[]) for no key update skip locked),
  moved as (
    update payouts set stage = 'submitted', attempts = 1, calling_until = null,
      next_attempt_at = now() + interval '${FIRST_RETRY_SECONDS} seconds'
    where id = any ($1::uuid[]) and stage = 'submitting' and user_id = any (array(select id from free)) returning id)
  update transactions set details = (details::jsonb || jsonb_build_object('timeline', given.timeline::jsonb))::json
  from moved join unnest($1::uuid[], $3::text[]) as given (id, timeline) using (id)
  where transactions.id = any ($1::uuid[]) and transactions.id = moved.id returning transactions.id`;

/** These skip a row that a command has locked, and so cannot deadlock with it; its call then runs out by itself. */
const UNLOCKED = 'select id from payouts where id = any ($1::uuid[]) for no key update skip locked';

export class PayoutCalls {
  private readonly db: Queryable;

  /** Gives false if the money path has to do it. */
  readonly markSubmitted = batched(async (accepted: PayoutRow[]) => {
    const at = this.context.clock.now();
    const rows = await this.db.query<{ id: string }>(MARK_SUBMITTED, [
      accepted.map(({ id }) => id),
      accepted.map(({ userId }) => userId),
      accepted.map(({ createdAt }) =>
        JSON.stringify([
          { step: 'created', at: createdAt },
          { step: 'submitted', at },
        ]),
      ),
    ]);
    const marked = new Set(rows.map(({ id }) => id));
    const changed = accepted.filter(({ id }) => marked.has(id));
    if (changed.length > 0)
      this.context.announce(changed.map(({ id, userId }) => [userId, 'transaction.updated', id]));
    return accepted.map(({ id }) => marked.has(id));
  }, UNHURRIED);

  readonly release = batched<string, void>((ids) =>
    this.db.query(`update payouts set calling_until = null where id = any (array(${UNLOCKED}))`, [ids]),
  );

  /** One that was asked for again during the call stays due. */
  readonly finishRecheck = batched<{ id: string; askedAt: Date; next: Date | null }, void>((done) =>
    this.db.query(
      `update payouts set calling_until = null, attempts = 0, next_attempt_at = now(),
         recheck_at = case when recheck_at > asked_at then recheck_at else next end
       from unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[]) as done (id, asked_at, next)
       where payouts.id = done.id and payouts.id = any (array(${UNLOCKED}))`,
      [done.map(({ id }) => id), done.map(({ askedAt }) => askedAt), done.map(({ next }) => next)],
    ),
  );

  constructor(private readonly context: Context) {
    this.db = context.db;
  }

  claimUnfinished(network: NetworkName, limit: number): Promise<PayoutRow[]> {
    return this.db.query(CLAIM_UNFINISHED, [network, limit]);
  }

  claimRechecks(network: NetworkName, limit: number): Promise<EndedPayout[]> {
    return this.db.query(CLAIM_RECHECKS, [network, limit, this.context.clock.now()]);
  }

  /** The payout, if it is at this stage and the call is now the caller's. `overtake` takes it from one under way. */
  async take(id: string, stage: PayoutRow['stage'], overtake: boolean): Promise<PayoutRow | undefined> {
    const [payout] = await this.db.query<PayoutRow>(
      `update payouts set ${TAKE_THE_CALL} where id = $1 and stage = $2 and ($3 or ${NO_CALL})
       returning ${payouts.columns}`,
      [id, stage, overtake],
    );
    return payout;
  }
}
