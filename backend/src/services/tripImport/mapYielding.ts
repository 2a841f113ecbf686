import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** How long to work before yielding. Another request waits this long at each of its steps. */
const SLICE_MS = 2;

let sliceEnds = 0;

/** Like `map`, but other requests are served every few milliseconds. */
export const mapYielding = async <Item, Result>(
  items: Iterable<Item>,
  work: (item: Item) => Result | Promise<Result>,
) => {
  const results: Result[] = [];
  for (const item of items) {
    if (performance.now() > sliceEnds) {
      await yieldToEventLoop();
      sliceEnds = performance.now() + SLICE_MS;
    }
    results.push(await work(item));
  }
  return results;
};
