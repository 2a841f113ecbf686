import type { QueueDependencies } from './dependencies';

/** More at once would only share a weak signal until they all time out. */
const TASKS_AT_ONCE = 3;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const BETWEEN_RETRIES_MS = 1000;

export interface Task {
  key: string;
  /** Only one task of a group runs at a time. */
  group: string;
  /** Resolves to whether it is done. If not, or if it throws, it is run again after a pause. */
  run: () => Promise<boolean>;
}

/** Runs due tasks a few at a time, and retries each with exponential backoff until it is done. */
export const createScheduler = (dueTasks: () => Task[], after: QueueDependencies['after']) => {
  const busyGroups = new Set<string>();
  /** The tasks that have been tried. `cancelPause` is set while one waits for its next try. */
  const retries = new Map<string, { tries: number; cancelPause?: () => void }>();
  let running = false;
  let lastFailed = false;
  let cancelSpacing: (() => void) | undefined;

  const triesOf = ({ key }: Task) => retries.get(key)?.tries ?? 0;

  const pause = (task: Task) => {
    const tries = triesOf(task) + 1;
    const cancelPause = after(Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), LONGEST_RETRY_MS), () => {
      retries.set(task.key, { tries });
      runDue();
    });
    retries.set(task.key, { tries, cancelPause });
  };

  /** Until a task succeeds, a long queue's retries are spaced out, or they would keep the phone busy. */
  const takeTurn = (task: Task) => {
    if (!lastFailed || retries.size <= TASKS_AT_ONCE || triesOf(task) === 0) return true;
    if (cancelSpacing) return false;
    cancelSpacing = after(BETWEEN_RETRIES_MS, () => {
      cancelSpacing = undefined;
      runDue();
    });
    return true;
  };

  const run = async (task: Task) => {
    busyGroups.add(task.group);
    const done = await task.run().catch(() => false);
    busyGroups.delete(task.group);
    lastFailed = !done;
    if (!done && running) pause(task);
    runDue();
  };

  const runDue = () => {
    if (!running) return;
    const due = dueTasks();
    const keys = new Set(due.map(({ key }) => key));
    for (const [key, { cancelPause }] of retries) {
      if (keys.has(key)) continue;
      cancelPause?.();
      retries.delete(key);
    }
    const next = due
      .filter(({ key, group }) => !busyGroups.has(group) && !retries.get(key)?.cancelPause)
      // Fewest tries first, so that a failing trip never delays another.
      .sort((a, b) => triesOf(a) - triesOf(b))
      .slice(0, TASKS_AT_ONCE - busyGroups.size);
    for (const task of next) if (takeTurn(task)) void run(task);
  };

  /** Retries every waiting task now, as when the signal returns. */
  const wake = () => {
    lastFailed = false;
    cancelSpacing?.();
    cancelSpacing = undefined;
    for (const [key, { tries, cancelPause }] of retries) {
      cancelPause?.();
      retries.set(key, { tries });
    }
    runDue();
  };

  const setRunning = (value: boolean) => {
    running = value;
    wake();
  };

  return { runDue, wake, start: () => setRunning(true), stop: () => setRunning(false) };
};
