import { countText } from '@outgate/domain';
import * as z from 'zod';
import { CODES_SKIPPED_PER_RESTORE, recordRestore } from '../repositories/restores.ts';
import { command } from './command.ts';

export const restoreCommands = {
  'after-restore': command('', z.object({}), async ({ pool }) => {
    await recordRestore(pool);
    return [
      'Sessions ended',
      `Trip codes moved on by ${countText(CODES_SKIPPED_PER_RESTORE)}`,
      'Take a new backup now: restoring the old one again would repeat the new codes',
    ].join('\n');
  }),
};
