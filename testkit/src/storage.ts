import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLog, HOUR_MS } from '@wallet/server/basics';
import { type Database, openPostgres } from '@wallet/server/database';

export type Engine = 'embedded' | 'postgres';

/** Where a sandbox or a server keeps its data: a folder, and on PostgreSQL a database too. */
export interface Storage {
  name: string;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Whoever opens it closes it. The embedded engine can be open only once at a time. */
  open(): Promise<Database>;
  remove(): Promise<void>;
}

export const STORAGE_FOLDER = path.join(tmpdir(), 'wallet-testkit');
const KEPT_HOURS = 3;
const NAME = /^wallet_test_(\d+)_[\da-f]+/;

const thisHour = (): number => Math.floor(Date.now() / HOUR_MS);

/** The hour in the name tells when what a killed run left behind may go. */
export function storageName(hex = randomBytes(8).toString('hex')): string {
  return `wallet_test_${thisHour()}_${hex}`;
}

/** The PostgreSQL server that `engine` stands for, if any. */
export function serverFor(engine: Engine): string | undefined {
  if (engine === 'embedded') return undefined;
  if (!process.env.TEST_DATABASE_URL) throw new Error('This needs a PostgreSQL server in TEST_DATABASE_URL.');
  return process.env.TEST_DATABASE_URL;
}

export async function administer<Row>(server: string, sql: string, params?: unknown[]): Promise<Row[]> {
  const db = openPostgres(server, createLog('silent'));
  return db.query<Row>(sql, params).finally(() => db.close());
}

export function storageNamed(name: string, server: string | undefined): Storage {
  const dataDir = path.join(STORAGE_FOLDER, name);
  const databaseUrl = server && Object.assign(new URL(server), { pathname: name }).href;
  return {
    name,
    dataDir,
    databaseUrl,
    open: async () =>
      databaseUrl
        ? openPostgres(databaseUrl, createLog('silent'))
        : (await import('@wallet/server/embedded')).openEmbedded(path.join(dataDir, 'database')),
    async remove() {
      if (server) await administer(server, `drop database if exists ${name} with (force)`);
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

/** Empty, or a copy of `original`, which must be closed. */
export async function createStorage(
  name: string,
  server: string | undefined,
  original?: Storage,
): Promise<Storage> {
  const storage = storageNamed(name, server);
  fs.mkdirSync(storage.dataDir, { recursive: true });
  if (original) fs.cpSync(original.dataDir, storage.dataDir, { recursive: true });
  if (server) await administer(server, `create database ${name} template ${original?.name ?? 'template0'}`);
  return storage;
}

/** Removes old templates, and what killed runs left behind. */
export async function removeOldStorage(server: string | undefined): Promise<void> {
  const isOld = (name: string): boolean => Number(NAME.exec(name)?.[1]) < thisHour() - KEPT_HOURS;
  const databases = server
    ? await administer<{ datname: string }>(server, 'select datname from pg_database')
    : [];
  for (const name of databases.map(({ datname }) => datname).filter(isOld))
    await storageNamed(name, server).remove();
  for (const name of fs.readdirSync(STORAGE_FOLDER).filter(isOld))
    await storageNamed(name, undefined).remove();
}
