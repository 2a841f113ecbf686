/** Handles items at once if idle. Those added while a batch is running become the next batch. */
export const inBatches = <Item>(
  handle: (batch: Item[]) => Promise<unknown>,
  onFailure: (error: unknown) => void,
) => {
  const waiting: Item[] = [];
  let last: Promise<unknown> = Promise.resolve();
  return {
    add(items: readonly Item[]) {
      if (waiting.length === 0 && items.length > 0) {
        last = last.then(() => handle(waiting.splice(0))).catch(onFailure);
      }
      waiting.push(...items);
    },
    finished: async () => void (await last),
  };
};
