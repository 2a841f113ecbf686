import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** A request needs the event loop several times, and waits up to this long for each. */
const TURN_MS = 2;

let turnEnds = 0;

/** Like `map`, but other requests are served every few milliseconds. */
export const mapYielding = async <Item, Result>(
  items: Iterable<Item>,
  work: (item: Item) => Result | Promise<Result>,
) => {
  const results: Result[] = [];
  for (const item of items) {
    if (performance.now() > turnEnds) {
      await yieldToEventLoop();
      turnEnds = performance.now() + TURN_MS;
    }
    results.push(await work(item));
  }
  return results;
};
