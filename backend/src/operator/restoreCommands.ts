import { countText } from '@outgate/domain';
import * as z from 'zod';
import { CODES_SKIPPED_PER_RESTORE, recordRestore } from '../repositories/restores.ts';
import { adminChange, OPERATOR } from '../services/admin/adminChange.ts';
import { revokeAllKeys } from '../services/admin/keys.ts';
import { command } from './command.ts';

export const restoreCommands = {
  'after-restore': command('', z.object({}), async (deps) => {
    const revoked = await adminChange(deps, OPERATOR, async (change) => {
      await recordRestore(change.db);
      return revokeAllKeys(change);
    });
    return [
      'Sessions ended',
      `Keys revoked: ${countText(revoked)}`,
      `Trip codes moved on by ${countText(CODES_SKIPPED_PER_RESTORE)}`,
      'Take a new backup now: restoring the old one again would repeat the new codes',
    ].join('\n');
  }),
};
