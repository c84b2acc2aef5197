import { USD } from '@wallet/core/money';
import { rateFromText, rateText, shortRateText } from '@wallet/core/rates';
import { NIL } from 'uuid';
import { HOUR_MS, later } from '../../clock';
import { Currencies } from '../../db/currencies';
import type { Queryable } from '../../db/database';
import { Refusal } from '../../refusal';
import { act, type Desk } from '../operator/desk';
import { type FetchRow, latestFetch } from './recentFetches';
import { referenceOf, setLevel } from './references';

/** Both rates are per USD. */
export interface RateStanding {
  code: string;
  offered: bigint | undefined;
  reference: bigint | undefined;
  accepted: boolean;
}

async function foreignCodes(db: Queryable): Promise<string[]> {
  const currencies = new Currencies(db);
  await currencies.reload();
  return currencies.all.map(({ code }) => code).filter((code) => code !== USD.code);
}

function offerOf(fetch: FetchRow | undefined, code: string): bigint | undefined {
  const text = fetch?.offered[code];
  return text === undefined ? undefined : rateFromText(text);
}

/** The feed as a server last saw it, beside the references. */
export async function rateStandings(
  db: Queryable,
): Promise<{ fetch: FetchRow | undefined; standings: RateStanding[] }> {
  const fetch = await latestFetch(db);
  const standings = (await foreignCodes(db)).map(async (code) => ({
    code,
    offered: offerOf(fetch, code),
    reference: await referenceOf(db, code),
    accepted: fetch?.perBase[code] !== undefined,
  }));
  return { fetch, standings: await Promise.all(standings) };
}

/** Starts a currency's reference afresh: from `perUsd`, or else from the feed's latest rate. */
export function acceptRate(desk: Desk, code: string, perUsd?: bigint): Promise<string> {
  return act(desk, async (tx) => {
    if (!(await foreignCodes(tx)).includes(code))
      throw new Refusal('NOT_FOUND', `${code} is not a currency with a rate.`);
    const fetch = await latestFetch(tx);
    const isRecent = fetch && fetch.at > later(desk.clock.now(), -HOUR_MS);
    const level = perUsd ?? (isRecent ? offerOf(fetch, code) : undefined);
    if (level === undefined)
      throw new Refusal(
        'RATES_UNAVAILABLE',
        `The feed has no recent rate for ${code}. Give one with --rate.`,
      );

    const before = await referenceOf(tx, code);
    await setLevel(tx, code, level);
    const shown = (rate: bigint): string => shortRateText(rateText(rate));
    return {
      subjectId: NIL,
      description: `Accepted ${shown(level)} ${code} per USD${before ? `, in place of ${shown(before)}` : ''}`,
    };
  });
}
