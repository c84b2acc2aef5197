import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { HOUR_MS } from '@wallet/server/basics';
import { blankStorage, ledgerFaults } from '@wallet/testkit';
import { PATIENTLY, scratchSandbox } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';
import { expectShownAsBefore } from './expectKnownWallet';

const read = (name: string) => readFileSync(path.join(import.meta.dirname, 'folders', name));

test('a data folder of release 1.0.0 opens whole, and its stand-in finishes what was under way', async () => {
  const known = JSON.parse(read('1.0.0.json').toString());
  const storage = await blankStorage('embedded');
  execFileSync('tar', ['-xf', '-'], {
    cwd: storage.dataDir,
    input: brotliDecompressSync(read('1.0.0.tar.br')),
  });
  const { url, backstage, db } = await scratchSandbox({ storage, stoppedAtMs: Date.parse(known.recordedAt) });
  const call = (route, params?) => backstage.call(known.token, route, { params });
  const alerts = async () => (await call('GET /alerts')).items.map(({ id }) => id);

  expect(await ledgerFaults(db)).toEqual([]);
  await expectShownAsBefore(url, known);
  expect(await backstage.payments()).toMatchObject(known.standIn.payments);
  expect((await backstage.control('GET /control/purchases')).items).toMatchObject(known.standIn.purchases);
  expect(Math.round(((await backstage.now()).getTime() - Date.now()) / HOUR_MS)).toBe(1);

  const [seen, unseen] = await alerts();
  await call('DELETE /alerts/{id}', { id: seen });
  await backstage.control(`POST /control/payments/${known.pendingBill.id}/reject`);
  await expect
    .poll(async () => new Set(await alerts()), PATIENTLY)
    .toEqual(new Set([known.pendingBill.id, unseen]));

  // The hold of 4.00 settles for 3.00, and the bill of 10.00 has come back.
  const hold = known.standIn.purchases.find(({ status }) => status === 'approved');
  await backstage.control(`POST /control/purchases/${hold.reference}/settle`, { amountMinor: 3_00 });
  await expect
    .poll(async () => (await call('GET /accounts')).items[0].balanceMinor, PATIENTLY)
    .toBe(known.balances.USD + 1_00 + 10_00);

  const maria = await backstage.client('maria@demo.example');
  expect((await maria.call('GET /accounts')).items[0]).toMatchObject({ balanceMinor: 1012_40 });
  expect(await ledgerFaults(db)).toEqual([]);
});
