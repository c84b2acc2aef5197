import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from '../run.js';
import type { Counts, Step } from './steps';

/** Lanes that run side by side. A lane's steps run in order, until one fails. */
export type Stage = Step[][];

interface Result extends Partial<Counts> {
  ok: boolean;
  seconds: number;
}

const secondsSince = (startMs: number): number => Math.round((performance.now() - startMs) / 1000);

async function runStep(step: Step, reportFile: string): Promise<Result> {
  const startMs = performance.now();
  const child = spawn(process.execPath, step.args(reportFile), {
    cwd: step.cwd ?? ROOT,
    env: { ...process.env, ...step.env?.(reportFile) },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const output of [child.stdout, child.stderr])
    createInterface(output).on('line', (line) => console.log(`[${step.name}] ${line}`));
  await once(child, 'close');
  const counts = fs.existsSync(reportFile) ? step.count?.(fs.readFileSync(reportFile, 'utf8')) : undefined;
  return { ok: child.exitCode === 0, seconds: secondsSince(startMs), ...counts };
}

function printSummary(results: Map<string, Result>): void {
  const total = (kind: keyof Counts): number =>
    [...results.values()].reduce((sum, one) => sum + (one[kind] ?? 0), 0);
  const broken = [...results].flatMap(([name, { ok }]) => (ok ? [] : name));
  console.table(Object.fromEntries(results));
  if (broken.length > 0) console.log(`FAILED: ${broken.join('; ')}`);
  console.log(
    `Tests: ${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped, in ${secondsSince(0)} s`,
  );
}

/** Runs the stages one after another, and says whether all went well. */
export async function runStages(stages: Stage[]): Promise<boolean> {
  const reports = fs.mkdtempSync(path.join(tmpdir(), 'wallet-reports-'));
  const results = new Map<string, Result>();
  // Ctrl-C reaches the steps too. This process stays to clean up.
  let interrupted = false;
  process.once('SIGINT', () => (interrupted = true));

  async function runLane(lane: Step[]): Promise<void> {
    for (const step of lane) {
      if (interrupted) return;
      const result = await runStep(step, path.join(reports, `${step.name.replace(/\W/g, '-')}.json`));
      results.set(step.name, result);
      if (!result.ok) return;
    }
  }

  for (const stage of stages) await Promise.all(stage.map(runLane));
  fs.rmSync(reports, { recursive: true });
  printSummary(results);
  return !interrupted && [...results.values()].every(({ ok }) => ok);
}
