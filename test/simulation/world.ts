import { MINUTE } from '@outgate/domain';

export const unless = (Expected) => (error) => {
  if (!(error instanceof Expected)) throw error;
};

/** Time and chance for one run. The same seed gives the same run, step for step. */
export const createWorld = (seed: number) => {
  let time = Date.parse('2027-01-07T14:00:00Z');
  let ids = 0;
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const agenda: { at: number; action: () => unknown }[] = [];
  const errors: unknown[] = [];

  // Marsaglia's xorshift.
  const random = () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
  const upTo = (limit: number) => Math.floor(random() * limit);

  const after = (ms: number, action: () => unknown) => {
    const entry = { at: time + ms, action };
    agenda.splice(agenda.findLastIndex(({ at }) => at <= entry.at) + 1, 0, entry);
    return () => void (entry.action = () => undefined);
  };

  const world = {
    /** Mishaps happen only while this is set. */
    stormy: true,
    after,
    upTo,
    now: () => time,
    chance: (odds: number) => random() < odds,
    mishap: (odds: number) => world.stormy && random() < odds,
    oneOf: <Item>(items: readonly Item[]) => items[upTo(items.length)],
    newId: () => `00000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`,
    pause: (ms: number) => new Promise((resolve) => after(ms, () => resolve(undefined))),

    /** Lets time pass, and throws the first error of anything that it set going. */
    run: async (minutes: number) => {
      const end = time + minutes * MINUTE;
      // Lets what the caller has just set going reach the agenda.
      await new Promise(setImmediate);
      while (agenda[0]?.at <= end && errors.length === 0) {
        const { at, action } = agenda.shift();
        time = at;
        Promise.resolve(action()).catch((error) => errors.push(error));
        await new Promise(setImmediate);
      }
      if (errors.length > 0) throw errors[0];
      time = end;
    },
  };
  return world;
};

export type World = ReturnType<typeof createWorld>;
