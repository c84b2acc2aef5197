import { auditLedger } from '@wallet/server/operator';
import { expect, test } from 'vitest';
import type { Scene } from './scene';

/**
 * A test for each fault: the SQL is run on the scene's history, the named check must find it, and all is undone.
 * The scene's own audit after each test shows that the history is clean without the fault.
 */
export function plantFaults(scene: Scene, faults: [check: string, sql: string][]): void {
  test.each(faults)('"%s" catches planted fault %#', async (check, sql) => {
    const undone = scene.db.transaction(async (tx) => {
      // Turns off the triggers that would refuse it.
      await tx.script(`set local session_replication_role = replica; ${sql}`);
      throw (await auditLedger(tx)).map((difference) => difference.check);
    });
    await expect(undone).rejects.toContain(check);
  });
}
