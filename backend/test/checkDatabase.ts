import { checkDatabaseServer } from '@outgate/dev/localDatabase.ts';

/** Vitest's global setup: explains a PostgreSQL that cannot be used once, before any test fails. */
export const setup = () =>
  checkDatabaseServer().catch((problem) => {
    console.error(problem.message);
    // Thrown, it would be reported under "No test files found".
    process.exit(1);
  });
