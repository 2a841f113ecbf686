export interface Batches<Item> {
  add(items: readonly Item[]): void;
  /** Resolves once everything added so far has been handled. */
  finished(): Promise<void>;
}

/** Handles one batch at a time. The first item waits for nothing; those behind it go together. */
export const inBatches = <Item>(
  handle: (batch: Item[]) => Promise<unknown>,
  onFailure: (error: unknown) => void,
): Batches<Item> => {
  const waiting: Item[] = [];
  let last: Promise<unknown> = Promise.resolve();
  return {
    add(items) {
      if (waiting.length === 0 && items.length > 0) {
        last = last.then(() => handle(waiting.splice(0))).catch(onFailure);
      }
      waiting.push(...items);
    },
    finished: async () => void (await last),
  };
};
