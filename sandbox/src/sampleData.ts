import { rateText } from '@wallet/core/rates';
import { DAY_MS, later } from '@wallet/server/basics';
import type { Context } from '@wallet/server';
import {
  addAdministrator,
  addEmployer,
  type AdministratorRow,
  administrators,
  employerByCode,
  RateTable,
  recordFunding,
  recordSnapshots,
  SNAPSHOT_EVERY_MS,
} from '@wallet/server/operator';

const FUNDING_MINOR = 100_000_000_00n;
const HISTORY_DAYS = 31;

export const SAMPLE_ADMINISTRATOR = 'payroll@demo.example';

/** Gives DEMO's administrator. Adds only what is missing. */
export async function addSampleEmployers({ db, clock }: Context): Promise<AdministratorRow> {
  const desk = { db, clock, operator: 'sandbox', reason: null };
  async function add(name: string, code: string, email: string): Promise<AdministratorRow> {
    const { id } = (await employerByCode(db, code)) ?? (await addEmployer(db, name, code));
    await recordFunding(desk, code, `SAMPLE-${code}`, FUNDING_MINOR);
    const [known] = await db.query<AdministratorRow>(`${administrators.select} where email = $1`, [email]);
    return known ?? addAdministrator(db, id, email);
  }
  await add('Other employer', 'OTHER', 'payroll@other.example');
  return add('Demo employer', 'DEMO', SAMPLE_ADMINISTRATOR);
}

/** A month of made-up history that wanders within about 2% and ends at the feed's present rates. */
export async function addSampleRates({ db, clock, providers }: Context): Promise<void> {
  const present = new RateTable((await providers.rates.fetchRates()).perBase);
  const codes = Object.keys(present.perBase);
  const now = clock.now();
  const snapshots = Array.from({ length: (HISTORY_DAYS * DAY_MS) / SNAPSHOT_EVERY_MS }, (_, age) => {
    const perUsd = codes.map((code, index): [string, string] => {
      const wave =
        1200 * Math.sin(age / (260 + 70 * index)) +
        450 * Math.sin(age / 53) +
        120 * Math.sin(age / (5 + index));
      const offsetPer100k = code === 'USD' ? 0n : BigInt(Math.round(wave));
      return [code, rateText(((present.midRate('USD', code) ?? 0n) * (100_000n - offsetPer100k)) / 100_000n)];
    });
    return { at: later(now, -age * SNAPSHOT_EVERY_MS), table: new RateTable(Object.fromEntries(perUsd)) };
  });
  await recordSnapshots(db, snapshots);
}
