import { setImmediate } from 'node:timers/promises';

/**
 * Lets concurrent callers share one run of `work`, and so one trip to the database. Runs take turns, and a caller's
 * run always begins after the call, so it sees everything that was committed before.
 */
export function inBatches<Item, Result>(work: (items: Item[]) => Promise<Result>): (item: Item) => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let gathering: { items: Item[]; result: Promise<Result> } | null = null;

  async function runInTurn(items: Item[]): Promise<Result> {
    await previous;
    // Lets the requests that have already arrived join.
    await setImmediate();
    gathering = null;
    return work(items);
  }

  return (item) => {
    if (!gathering) {
      const items: Item[] = [];
      gathering = { items, result: runInTurn(items) };
      previous = gathering.result.catch(() => undefined);
    }
    gathering.items.push(item);
    return gathering.result;
  };
}

/** Finds one row by its key, with a single query for all the keys that are wanted at the moment. */
export function batchedLookup<Row extends { key: string | null }>(
  select: (keys: string[]) => Promise<Row[]>,
): (key: string) => Promise<Row | undefined> {
  const lookUp = inBatches(async (keys: string[]) => new Map((await select(keys)).map((row) => [row.key, row])));
  return async (key) => (await lookUp(key)).get(key);
}
