import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as pause } from 'node:timers/promises';
import { DatabaseSetupProblem } from '../localDatabase.ts';
import { LaunchProblem, readAddresses, type Addresses } from './addresses.ts';

const stoppers: (() => Promise<unknown> | false)[] = [];
let stopping: Promise<never> | undefined;

const stop = (exitCode: number) =>
  (stopping ??= Promise.all(stoppers.map(async (each) => each())).then(() =>
    process.exit(exitCode),
  ));

const answers = (url: string) =>
  fetch(url).then(
    (reply) => reply.ok,
    () => false,
  );

/**
 * Starts a package's program and waits until it answers at `readyAt`. Its output is shown from then
 * on, and its errors always. If it exits, everything else is stopped.
 */
export const keepRunning = async (
  [program, ...args]: [string, ...string[]],
  { readyAt, cwd, env }: Pick<SpawnOptions, 'cwd' | 'env'> & { readyAt: string },
) => {
  const child = spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve(program), ...args],
    {
      cwd,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  stoppers.push(() => child.kill() && once(child, 'exit'));
  child.on('exit', (code) => void stop(code ?? 1));

  child.stdout.resume();
  while (!(await answers(readyAt))) await pause(200);
  child.stdout.on('data', (text: Buffer) => void (stopping ?? process.stdout.write(text)));
};

/** Runs a development entry point until Ctrl-C. */
export const launch = async (start: (addresses: Addresses) => Promise<void>) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(0));
  try {
    await start(readAddresses());
  } catch (error) {
    const isExplained = error instanceof LaunchProblem || error instanceof DatabaseSetupProblem;
    console.error(isExplained ? error.message : error);
    await stop(1);
  }
};
