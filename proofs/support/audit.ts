import assert from 'node:assert/strict';
import { type Environment, runCli } from '@wallet/testkit';

/** Runs the operator's own command. */
export async function assertAuditIsClean(env: Environment): Promise<void> {
  const { code, stdout, stderr } = await runCli(['audit'], env);
  assert.equal(code, 0, stdout + stderr);
}
