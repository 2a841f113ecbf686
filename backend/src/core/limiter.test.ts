import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLimiter } from './limiter.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const lineFor = (options) => {
  const limiter = createLimiter({ message: 'Busy', ...options });
  const turns = [];
  return {
    turns,
    ask(owner, more = {}) {
      const turn = { state: 'waiting' };
      turns.push(turn);
      limiter.acquire({ owner, ...more }).then(
        (release) => Object.assign(turn, { state: 'started', release }),
        ({ status }) => (turn.state = status),
      );
    },
    async statesAfter(ms = 0) {
      await vi.advanceTimersByTimeAsync(ms);
      return turns.map(({ state }) => state);
    },
  };
};

test('work waits until its cost fits, and small work passes it meanwhile', async () => {
  const { ask, turns, statesAfter } = lineFor({ capacity: 10 });
  for (const cost of [6, 6, 4]) ask('Ana', { cost });
  expect(await statesAfter()).toEqual(['started', 'waiting', 'started']);
  turns[0].release();
  expect(await statesAfter()).toEqual(['started', 'started', 'started']);
  expect(vi.getTimerCount()).toBe(0);
});

test('an owner past their share waits five seconds and is refused, while others start', async () => {
  const { ask, statesAfter } = lineFor({ capacity: 3, perOwner: 1 });
  for (const owner of ['Ana', 'Ana', 'Luis']) ask(owner);
  expect(await statesAfter(4999)).toEqual(['started', 'waiting', 'started']);
  expect(await statesAfter(1)).toEqual(['started', 429, 'started']);
});

test('a newcomer goes before the backlog of someone who has had a turn', async () => {
  const { ask, turns, statesAfter } = lineFor({ capacity: 1 });
  for (const owner of ['Ana', 'Ana', 'Ana', 'Luis']) ask(owner);
  await statesAfter();
  turns[0].release();
  expect(await statesAfter()).toEqual(['started', 'waiting', 'waiting', 'started']);
});

test('someone who has gone takes no turn', async () => {
  const { ask, turns, statesAfter } = lineFor({ capacity: 1 });
  const leaving = new AbortController();
  ask('Eva', { signal: AbortSignal.abort() });
  ask('Ana');
  ask('Luis', { signal: leaving.signal });
  ask('Omar');
  await statesAfter();
  leaving.abort();
  turns[1].release();
  expect(await statesAfter()).toEqual([429, 'started', 429, 'started']);
});
