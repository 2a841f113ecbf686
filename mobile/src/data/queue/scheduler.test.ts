import { createScheduler } from './scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Two hundred tasks that have been failing for a minute, and fail until `line.isUp`. */
const afterAMinuteOffline = async () => {
  const line = { isUp: false, tries: [] };
  const keys = new Set(Array.from({ length: 200 }, (_, index) => `task ${index}`));
  const taskOf = (key) => ({
    key,
    group: key,
    run: async () => {
      line.tries.push(key);
      return line.isUp && keys.delete(key);
    },
  });
  const scheduler = createScheduler(
    () => [...keys].map(taskOf),
    (ms, action) => clearTimeout.bind(null, setTimeout(action, ms)),
  );
  scheduler.start();
  await jest.advanceTimersByTimeAsync(60_500);
  return { line, keys, scheduler };
};

test('while every try fails, a long queue retries once a second, in turn', async () => {
  const { line } = await afterAMinuteOffline();
  expect(line.tries).toHaveLength(260);
  expect(new Set(line.tries.slice(200)).size).toBe(60);
});

test('a new task does not wait for a turn', async () => {
  const { line, keys, scheduler } = await afterAMinuteOffline();
  keys.add('new');
  scheduler.runDue();
  expect(line.tries.at(-1)).toBe('new');
});

test('the first success lets all the rest go', async () => {
  const { line, keys } = await afterAMinuteOffline();
  line.isUp = true;
  await jest.advanceTimersByTimeAsync(2000);
  expect(keys.size).toBe(0);
});
