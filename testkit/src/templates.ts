import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { startSandbox } from '@wallet/sandbox';
import { claimForSandbox, type Database, migrate } from '@wallet/server/database';
import { tryLock } from 'fs-native-extensions';
import { addFundedEmployer } from './employers';
import { ROOT } from './root';
import {
  administer,
  createStorage,
  type Engine,
  removeOldStorage,
  serverFor,
  type Storage,
  STORAGE_FOLDER,
  storageName,
  storageNamed,
} from './storage';
import { until } from './until';

/** `employers` is a sandbox's database with DEMO and OTHER, funded, and nothing else. */
export type Contents = 'empty' | 'migrated' | 'employers' | 'samples';

interface Recipe {
  base?: Contents;
  /** The files and folders that decide what the template holds. */
  sources: string[];
  fill(storage: Storage): Promise<unknown>;
}

function inDatabase(work: (db: Database) => Promise<unknown>): Recipe['fill'] {
  return async (storage) => {
    const db = await storage.open();
    await work(db).finally(() => db.close());
  };
}

const RECIPES: Record<Contents, Recipe> = {
  empty: {
    sources: ['package-lock.json', 'server/src/db/embedded.ts'],
    fill: inDatabase(() => Promise.resolve()),
  },
  migrated: { base: 'empty', sources: ['server/migrations'], fill: inDatabase(migrate) },
  employers: {
    base: 'migrated',
    sources: ['server/src/features/employers', 'testkit/src/employers.ts'],
    fill: inDatabase(async (db) => {
      await claimForSandbox(db);
      await addFundedEmployer(db, { code: 'OTHER', name: 'Other employer' });
      await addFundedEmployer(db, { code: 'DEMO', name: 'Demo employer' });
    }),
  },
  samples: {
    base: 'migrated',
    sources: ['core/src', 'server/src', 'sandbox/src'],
    fill: async (storage) => (await startSandbox({ ...storage, port: 0, standInPort: 0 })).close(),
  },
};

function filesOf(source: string): string[] {
  const top = path.join(ROOT, source);
  if (!fs.statSync(top).isDirectory()) return [top];
  const names = fs.readdirSync(top, { recursive: true, encoding: 'utf8' }).sort();
  return names.filter((name) => /(?<!\.test)\.(ts|sql)$/.test(name)).map((name) => path.join(top, name));
}

function fingerprint(contents: Contents, server: string | undefined): string {
  const { base, sources } = RECIPES[contents];
  const hash = createHash('sha256').update(`${contents} ${base ? fingerprint(base, server) : server}`);
  for (const file of [import.meta.filename, ...sources.flatMap(filesOf)])
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  return hash.digest('hex').slice(0, 16);
}

/** Made by the first process that wants it, and good for the hour, since samples carry the time they were made. */
async function template(contents: Contents, server: string | undefined): Promise<Storage> {
  const storage = storageNamed(storageName(fingerprint(contents, server)), server);
  const finished = `${storage.dataDir}.finished`;
  fs.mkdirSync(STORAGE_FOLDER, { recursive: true });
  const lock = fs.openSync(`${storage.dataDir}.lock`, 'a');
  try {
    await until(`the ${contents} template is made`, () => tryLock(lock), { withinMs: 300_000 });
    const isLost =
      server && !(await administer(server, 'select from pg_database where datname = $1', [storage.name]))[0];
    if (fs.existsSync(finished) && !isLost) return storage;

    const { base, fill } = RECIPES[contents];
    if (!base) await removeOldStorage(server);
    fs.rmSync(finished, { force: true });
    await storage.remove();
    await fill(await createStorage(storage.name, server, base && (await template(base, server))));
    fs.writeFileSync(finished, '');
    return storage;
  } finally {
    fs.closeSync(lock);
  }
}

/** PostgreSQL where there is a server, since it is far quicker to start. */
export function defaultEngine(): Engine {
  return process.env.TEST_DATABASE_URL && process.env.TEST_ENGINE !== 'embedded' ? 'postgres' : 'embedded';
}

/** A copy of a template. The caller removes it. */
export async function newStorage(contents: Contents, engine = defaultEngine()): Promise<Storage> {
  const server = serverFor(engine);
  return createStorage(storageName(), server, await template(contents, server));
}

/** Without even an embedded cluster, for data that comes from elsewhere. */
export function blankStorage(engine: Engine): Promise<Storage> {
  return createStorage(storageName(), serverFor(engine));
}
