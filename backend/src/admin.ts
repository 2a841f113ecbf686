import { config as loadEnvFile } from 'dotenv';
import { systemClock } from './core/clock.ts';
import { databaseSettings, readSettings, usingSetting } from './core/settings.ts';
import { migrate } from './database/migrate.ts';
import { openPool } from './database/pool.ts';
import { centerCommands } from './operator/centerCommands.ts';
import { restoreCommands } from './operator/restoreCommands.ts';
import { userCommands } from './operator/userCommands.ts';

const COMMANDS = new Map(
  Object.entries({ ...centerCommands, ...userCommands, ...restoreCommands }),
);

const USAGE = [
  'Usage: npm run admin -- <command> [options]\n',
  ...Array.from(COMMANDS, ([name, { usage }]) => `  ${name} ${usage}`.trimEnd()),
].join('\n');

const run = async ([name = '', ...args]: string[]) => {
  if ([name, ...args].includes('--help')) return USAGE;
  const work = COMMANDS.get(name)?.prepare(args);
  if (!work) throw new Error(USAGE);

  const pool = openPool(readSettings(databaseSettings).DATABASE_URL);
  try {
    // The first center is usually made before the server has ever run.
    await usingSetting('DATABASE_URL', () => migrate(pool));
    return await work({ pool, clock: systemClock });
  } finally {
    await pool.end();
  }
};

loadEnvFile({ quiet: true });
await run(process.argv.slice(2)).then(console.log, ({ message }: Error) => {
  console.error(message);
  process.exitCode = 1;
});
