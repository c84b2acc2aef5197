import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { scratchStorage } from '@wallet/testkit/vitest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from './embedded';

const emptyFolder = async () => path.join((await scratchStorage('empty', 'embedded')).dataDir, 'database');

test('each commit syncs the write-ahead log to disk before it returns', async () => {
  const folder = await emptyFolder();
  const db = await openEmbedded(folder);
  onTestFinished(() => db.close());
  await db.query('create table notes (number integer)');
  const walFolder = path.join(folder, 'cluster/pg_wal');
  const walFiles = fs.readdirSync(walFolder).map((name) => fs.statSync(path.join(walFolder, name)).ino);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());

  for (let number = 0; number < 10; number += 1) {
    fsync.mockClear();
    const insert = (on) => on.query('insert into notes values ($1)', [number]);
    await (number % 2 ? db.transaction(insert) : insert(db));
    expect(fsync.mock.calls.some(([file]) => walFiles.includes(fs.fstatSync(file).ino))).toBe(true);
  }
});

test('a second process is refused though the first has long stalled, and after kill -9 every acknowledged commit is there', async () => {
  const folder = await emptyFolder();
  const writer = fork(new URL('testing/embeddedWriterProcess.ts', import.meta.url), [folder], {
    execArgv: ['--import', 'tsx'],
  });
  onTestFinished(() => void writer.kill('SIGKILL'));
  let acknowledged = 0;
  writer.on('message', (number) => (acknowledged = Number(number)));
  await vi.waitFor(() => expect(acknowledged).toBeGreaterThan(1), { timeout: 60_000 });
  writer.kill('SIGSTOP');
  for (const name of fs.readdirSync(folder)) fs.utimesSync(path.join(folder, name), 0, 0);

  await expect(openEmbedded(folder)).rejects.toThrow('in use by another process');

  writer.kill('SIGKILL');
  expect(await once(writer, 'exit')).toEqual([null, 'SIGKILL']);
  const db = await openEmbedded(folder);
  onTestFinished(() => db.close());
  expect(await db.query('select count(*) from commits where number <= $1', [acknowledged])).toEqual([
    { count: BigInt(acknowledged) },
  ]);
}, 120_000);
