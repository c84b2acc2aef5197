import { changeText, rateText, readRate, shortRateText } from '@wallet/core/rates';
import { acceptRate, type RateStanding, rateStandings } from '@wallet/server/operator';
import { withDatabase } from '../database';
import { type ChangeOptions, makeChange, printRecords } from '../desk';

const shown = (rate: bigint | undefined): string => (rate ? shortRateText(rateText(rate)) : 'none');

function recordOf({ code, offered, reference, accepted }: RateStanding): Record<string, string> {
  const away = offered && reference && `${offered < reference ? '-' : '+'}${changeText(offered, reference)}`;
  return {
    Currency: `${code} per USD`,
    Feed: shown(offered),
    Reference: shown(reference),
    Difference: away || '',
    State: accepted ? 'accepted' : `down (${offered ? 'too far from its reference' : 'no rate'})`,
  };
}

export async function list(): Promise<void> {
  const { fetch, standings } = await withDatabase(rateStandings);
  const heading = {
    Fetched: fetch?.at.toISOString() ?? 'never',
    Stamped: fetch?.stampedAt?.toISOString() ?? '',
    Problem: fetch?.problem ?? '',
  };
  printRecords([heading, ...standings.map(recordOf)]);
}

export async function accept(code: string, options: ChangeOptions & { rate?: string }): Promise<void> {
  const level = options.rate === undefined ? undefined : readRate(options.rate);
  if (options.rate !== undefined && !level)
    throw new Error('--rate: Must be above 0, with at most 8 decimals, such as 18.25');
  await makeChange(options, (desk) => acceptRate(desk, code.trim().toUpperCase(), level));
}
