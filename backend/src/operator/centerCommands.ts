import type { Center } from '@outgate/domain';
import { centerSchema } from '@outgate/domain/schemas';
import * as z from 'zod';
import { listCenters } from '../repositories/centers.ts';
import { OPERATOR } from '../services/admin/adminChange.ts';
import { addCenter, editCenter } from '../services/admin/centers.ts';
import { activeOption, centerWithCode, command } from './command.ts';

const newCenterOptions = centerSchema.pick({ code: true, name: true, timezone: true }).extend({
  'free-minutes': z
    .preprocess((text) => text && Number(text), centerSchema.shape.free_minutes)
    .optional(),
});

const describe = ({ code, name, timezone, free_minutes, active }: Center) =>
  `${code}: ${name}, ${timezone}, ${free_minutes} free minutes${active ? '' : ', deactivated'}`;

export const centerCommands = {
  'add-center': command(
    '--code MTY --name "Monterrey" --timezone America/Monterrey [--free-minutes 120]',
    newCenterOptions,
    async (deps, { 'free-minutes': free_minutes, ...fields }) =>
      `Added ${describe(await addCenter(deps, { ...fields, free_minutes }))}`,
  ),

  'set-center': command(
    '--code MTY [--name …] [--timezone …] [--free-minutes …] [--active true|false]',
    newCenterOptions
      .partial({ name: true, timezone: true })
      .extend({ active: activeOption.optional() }),
    async (deps, { code, 'free-minutes': minutes, ...fields }) => {
      const { id, free_minutes } = await centerWithCode(deps.pool, code);
      const edit = { ...fields, free_minutes: minutes ?? free_minutes };
      return describe(await editCenter(deps, OPERATOR, id, edit));
    },
  ),

  'list-centers': command(
    '',
    z.object({}),
    async ({ pool }) => (await listCenters(pool)).map(describe).join('\n') || 'No centers yet',
  ),
};
