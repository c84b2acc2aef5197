import { DatabaseUnavailable } from './database';

const MAX_LIST = 256;
/** Short lists cost more per item. While one list is under way, the next waits a moment for this many. */
const WORTH_A_LANE = 24;
const LONGEST_GATHERING_MS = 40;
/** A list that takes this long gives its lane to the next. So many may, or a slow database would get ever more. */
const STUCK_AFTER_MS = 1000;
const MOST_STUCK = 2;
const LONGEST_WAIT_MS = 30_000;

export interface BatchRules<Item> {
  /** How many lists may run at once. */
  lanes: number;
  /** For work that no user waits on: while calls keep coming, it gathers them also with every lane free. */
  unhurried?: true | undefined;
  /** No list overtakes another, however long that takes. */
  inOrder?: true;
  /** Items with the same owner never share a list. */
  ownerOf?(item: Item): string;
  /** Lists that run at once never share a resource. */
  resourcesOf?(item: Item): readonly string[];
}

export const UNHURRIED: BatchRules<unknown> = { lanes: 1, unhurried: true };

interface Waiting<Item, Result> {
  item: Item;
  queuedAtMs: number;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Gathers concurrent calls into lists; a lone call goes at once. `runList` gives one result per item, in order.
 * By default one list runs at a time, unless it is stuck.
 * A list that fails is split and run again, so one bad item cannot fail its neighbours.
 */
export function batched<Item, Result>(
  runList: (items: Item[]) => Promise<Result[]>,
  rules: BatchRules<Item> = { lanes: 1 },
): (item: Item) => Promise<Result> {
  type Entry = Waiting<Item, Result>;
  let queue: Entry[] = [];
  let freeLanes = rules.lanes;
  let stuckLists = 0;
  let gathersUntilMs = 0;
  let starting: NodeJS.Immediate | undefined;
  let gathering: NodeJS.Timeout | undefined;
  const held = new Set<string>();

  async function settle(list: Entry[]): Promise<void> {
    try {
      const results = await runList(list.map(({ item }) => item));
      list.forEach((entry, index) => entry.resolve(results[index] as Result));
    } catch (error) {
      if (list.length === 1 || error instanceof DatabaseUnavailable) {
        list.forEach((entry) => entry.reject(error));
        return;
      }
      const half = list.length >> 1;
      await settle(list.slice(0, half));
      await settle(list.slice(half));
    }
  }

  function takeList(): Entry[] {
    const list: Entry[] = [];
    const owners = new Set<string | undefined>();
    const tooOldMs = performance.now() - LONGEST_WAIT_MS;
    queue = queue.filter((entry) => {
      if (entry.queuedAtMs < tooOldMs) {
        entry.reject(new DatabaseUnavailable('The wait for the database was too long'));
        return false;
      }
      if (list.length === MAX_LIST) return true;
      const owner = rules.ownerOf?.(entry.item);
      if (owner !== undefined && owners.has(owner)) return true;
      if (rules.resourcesOf?.(entry.item).some((resource) => held.has(resource))) return true;
      owners.add(owner);
      list.push(entry);
      return false;
    });
    return list;
  }

  function startList(): void {
    clearImmediate(starting);
    clearTimeout(gathering);
    starting = gathering = undefined;
    const list = takeList();
    if (list.length === 0) return;
    const resources = rules.resourcesOf ? list.map(({ item }) => item).flatMap(rules.resourcesOf) : [];
    for (const resource of resources) held.add(resource);
    freeLanes -= 1;
    if (rules.unhurried && list.length > 1) gathersUntilMs = performance.now() + LONGEST_GATHERING_MS;
    let isStuck = false;
    const patience = setTimeout(() => {
      if (rules.inOrder || stuckLists === MOST_STUCK) return;
      isStuck = true;
      stuckLists += 1;
      freeLanes += 1;
      schedule();
    }, STUCK_AFTER_MS);
    void settle(list).then(() => {
      clearTimeout(patience);
      for (const resource of resources) held.delete(resource);
      if (isStuck) stuckLists -= 1;
      else freeLanes += 1;
      schedule();
    });
    schedule();
  }

  function schedule(): void {
    if (freeLanes === 0 || queue.length === 0) return;
    const isCalm = freeLanes === rules.lanes && performance.now() >= gathersUntilMs;
    // An immediate waits only for the requests that this turn of the event loop has already read.
    if (isCalm || queue.length >= WORTH_A_LANE) starting ??= setImmediate(startList);
    else gathering ??= setTimeout(startList, LONGEST_GATHERING_MS);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, queuedAtMs: performance.now(), resolve, reject });
      schedule();
    });
}

/** A batched read of one row per key. */
export function batchedLookup<Row>(
  load: (keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
  rules?: BatchRules<string>,
): (key: string) => Promise<Row | undefined> {
  return batched(async (keys) => {
    const rows = new Map((await load(keys)).map((row) => [keyOf(row), row]));
    return keys.map((key) => rows.get(key));
  }, rules);
}
