import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

/** Runs an entry point as a process that sees only these settings. It ends with the test. */
export const runEntry = (
  entry: 'main' | 'admin',
  settings: Record<string, string>,
  args: string[] = [],
) => {
  const child = spawn(process.execPath, ['--import', 'tsx', `../src/${entry}.ts`, ...args], {
    // Away from the developer's own .env.
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    env: {
      PATH: process.env.PATH,
      PGPASSWORD: process.env.PGPASSWORD,
      NODE_NO_WARNINGS: '1',
      ...settings,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));

  const prints = async (pattern: RegExp): Promise<RegExpExecArray> => {
    while (!pattern.test(output.stdout)) {
      const next = await Promise.race([once(child.stdout, 'data'), ended]);
      if ('code' in next) throw new Error(`Ended before printing ${pattern}: ${next.stderr}`);
    }
    return pattern.exec(output.stdout);
  };

  return { child, ended, prints };
};
