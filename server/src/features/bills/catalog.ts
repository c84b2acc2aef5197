import type { Biller } from '@wallet/core/contract';
import { defineTable } from '../../db/table';
import type { Context } from '../context';

const saveBillers = defineTable<{ id: string; listed: boolean; position: number; record: Biller }>(
  'billers',
  {
    id: 'text',
    listed: 'boolean',
    position: 'integer',
    record: 'json',
  },
).upsert(
  'on conflict (id) do update set listed = true, position = excluded.position, record = excluded.record',
);

/** Copies the network's catalog, so that payees can be added and paid while the network is down. */
export async function copyCatalog({ db, providers, log }: Context): Promise<void> {
  const catalog = await providers.billers.catalog((entry) =>
    log.warn(entry, 'a biller does not fit the protocol, and is left out'),
  );
  // An empty catalog is the network's fault, and would stop every payment until the next copy.
  if (catalog.length === 0) return;
  await db.transaction(async (tx) => {
    await tx.query('lock table billers in share row exclusive mode');
    await tx.query('update billers set listed = false');
    await saveBillers(
      tx,
      catalog.map((record, position) => ({ id: record.id, listed: true, position, record })),
    );
  });
}

/** The listed billers in currencies that the wallet holds. */
export async function listedBillers(context: Context): Promise<Biller[]> {
  const read = (): Promise<{ record: Biller }[]> =>
    context.db.query(
      `select record from billers where listed and record->>'currency' in (select code from currencies) order by position`,
    );
  let rows = await read();
  // A new database may be asked before the first copy has been made.
  if (rows.length === 0) rows = await copyCatalog(context).then(read);
  return rows.map(({ record }) => record);
}
