import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLog } from '@wallet/server/basics';
import { type Database, openPostgres } from '@wallet/server/database';
import { openEmbedded } from '@wallet/server/embedded';
import { onTestFinished } from 'vitest';
import { emptyDatabaseUrl } from '../../server/src/testing/engines';

/** Removed when the test ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'wallet-proof-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Closed when the test ends. */
export async function emptyDatabase(engine: string): Promise<Database> {
  const url = await emptyDatabaseUrl(engine);
  const db = url ? openPostgres(url, createLog('silent')) : await openEmbedded(scratchFolder());
  onTestFinished(() => db.close());
  return db;
}
