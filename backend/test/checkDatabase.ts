// Vitest's global setup: explains a PostgreSQL that cannot be used once, before any test fails.
export { checkDatabaseServer as setup } from '@outgate/dev/localDatabase.ts';
