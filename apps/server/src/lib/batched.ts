import { setImmediate as nextTurn } from "node:timers/promises";

const MAX_BATCH = 500;

/**
 * Serves the calls that arrive together with one run, and gives each caller that run's result.
 * Runs never overlap, and a call is only ever served by a run that starts after it, so it
 * sees every write acknowledged before it was made.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let waiting: { items: Item[]; result: Promise<Result> } | undefined;

  async function runInTurn(items: Item[]): Promise<Result> {
    await previous;
    await nextTurn();
    if (waiting?.items === items) waiting = undefined;
    return run(items);
  }

  return (item) => {
    if (!waiting || waiting.items.length >= MAX_BATCH) {
      const items: Item[] = [];
      waiting = { items, result: runInTurn(items) };
      previous = waiting.result.catch(() => undefined);
    }
    waiting.items.push(item);
    return waiting.result;
  };
}
