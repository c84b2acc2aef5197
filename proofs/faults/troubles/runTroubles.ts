import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { ledgerFaults, type LocalPostgres } from '@wallet/testkit';
import pLimit from 'p-limit';
import { DATABASE } from './database';
import { type Figure, isMet, type Trouble } from './figures';
import { FILES } from './files';
import { PAYDAY } from './payday';
import { PROVIDERS } from './providers';
import { SETTINGS } from './settings';
import { Site } from './site';

/** Scenarios that mostly wait, or need only one core, share the machine. */
const SIDE_BY_SIDE = 3;
const LONGEST_SCENARIO_MS = 300_000;

export const TROUBLES: Record<string, Trouble> = {
  ...FILES,
  ...PAYDAY,
  ...DATABASE,
  ...PROVIDERS,
  ...SETTINGS,
};

function lineOf(what: string, ...cells: (string | number)[]): string {
  return `  ${what.padEnd(56)}${cells.map((cell) => String(cell).padStart(17)).join('')}`;
}

function lineOfFigure(figure: Figure): string {
  const { what, undisturbed, troubled, must = '' } = figure;
  const line = lineOf(what, undisturbed, troubled, typeof must === 'number' ? `at most ${must}` : must);
  return isMet(figure) ? line : `${line}  MISSED`;
}

async function figuresOf(trouble: Trouble, postgres: LocalPostgres, size: number): Promise<Figure[]> {
  const site = await Site.open(postgres);
  try {
    const figures = await Promise.race([
      trouble.run(site, (count) => Math.max(Math.round(count * size), 2)),
      sleep(LONGEST_SCENARIO_MS, undefined, { ref: false }).then(() => assert.fail('It did not end')),
    ]);
    assert.deepEqual(await ledgerFaults(site.db), []);
    return figures;
  } finally {
    await site.close();
  }
}

/** Prints each scenario's figures, and gives the names of those that failed or missed one. */
export async function runTroubles(names: string[], postgres: LocalPostgres, size: number): Promise<string[]> {
  const missed: string[] = [];
  async function report([name, trouble]: [string, Trouble]): Promise<void> {
    const startedAtMs = performance.now();
    const figures = await figuresOf(trouble, postgres, size).catch((error: Error) => error);
    const lines = figures instanceof Error ? [`  FAILED: ${figures.stack}`] : figures.map(lineOfFigure);
    console.log([`${name} (${Math.round((performance.now() - startedAtMs) / 1000)} s)`, ...lines].join('\n'));
    if (figures instanceof Error || !figures.every(isMet)) missed.push(name);
  }

  console.log(lineOf(`At ${size} of full size`, 'Undisturbed', 'Troubled', 'Must be'));
  const chosen = Object.entries(TROUBLES).filter(([name]) => names.includes(name));
  await pLimit(SIDE_BY_SIDE).map(
    chosen.filter(([, { alone }]) => !alone),
    report,
  );
  await pLimit(1).map(
    chosen.filter(([, { alone }]) => alone),
    report,
  );
  return missed;
}
