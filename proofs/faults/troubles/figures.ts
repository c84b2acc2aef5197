import { setTimeout as sleep } from 'node:timers/promises';
import type { Site } from './site';

/** Keeps one user under the limit of 600 calls a minute. */
const PAUSE_MS = 120;
const CALM_MS = 1000;

export interface Figure {
  what: string;
  undisturbed: number | string;
  troubled: number | string;
  /** A number is the most that it may be, and text what it must be. */
  must?: number | string;
}

export interface Trouble {
  /** It takes the whole machine, or stops the database, so nothing runs beside it. */
  alone?: true;
  /** `sized` scales a count of the full scenario. */
  run(site: Site, sized: (count: number) => number): Promise<Figure[]>;
}

export function isMet({ troubled, must }: Figure): boolean {
  return must === undefined || (typeof must === 'number' ? Number(troubled) <= must : troubled === must);
}

export async function timeMs(work: () => Promise<unknown>): Promise<number> {
  const startedAtMs = performance.now();
  await work();
  return Math.round(performance.now() - startedAtMs);
}

export type Acts = Record<string, () => Promise<unknown>>;

async function longestWaitsMs(acts: Acts, meanwhile: () => Promise<unknown>): Promise<number[]> {
  let isOver = false;
  const repeat = async (act: () => Promise<unknown>): Promise<number> => {
    let longestMs = 0;
    do {
      longestMs = Math.max(longestMs, await timeMs(act));
      await sleep(PAUSE_MS);
    } while (!isOver);
    return longestMs;
  };
  const [, ...waits] = await Promise.all([
    meanwhile().finally(() => (isOver = true)),
    ...Object.values(acts).map(repeat),
  ]);
  return waits;
}

/** Repeats each act, first in calm and then for as long as the trouble lasts. An act that fails ends the scenario. */
export async function waitsDuring(
  acts: Acts,
  mostMs: number,
  trouble: () => Promise<unknown>,
): Promise<Figure[]> {
  // The first call of a kind also opens connections and prepares statements.
  for (const act of Object.values(acts)) await act();
  const calm = await longestWaitsMs(acts, () => sleep(CALM_MS));
  const troubled = await longestWaitsMs(acts, trouble);
  return Object.keys(acts).map((name, index) => ({
    what: `${name}, longest ms`,
    undisturbed: calm[index] ?? NaN,
    troubled: troubled[index] ?? NaN,
    must: mostMs,
  }));
}
