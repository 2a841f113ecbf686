import { parseArgs, type ParseArgsConfig } from 'node:util';
import { Refusal } from '@outgate/domain';
import * as z from 'zod';
import type { Db } from '../database/pool.ts';
import { findCenterByCode } from '../repositories/centers.ts';
import type { AdminDependencies } from '../services/admin/adminChange.ts';

/** One of `npm run admin`'s commands. */
interface Command {
  usage: string;
  /**
   * Parses the arguments, with no database yet. The returned function runs the command and gives
   * its output.
   */
  prepare: (args: string[]) => (deps: AdminDependencies) => Promise<string>;
}

/** An option that takes no value. */
export const switchOption = z.boolean().optional();

export const activeOption = z.stringbool({ error: 'Active must be true or false' });

const optionFor = (field: z.core.$ZodType): NonNullable<ParseArgsConfig['options']>[string] =>
  field instanceof z.ZodOptional
    ? optionFor(field.unwrap())
    : {
        type: field instanceof z.ZodBoolean ? 'boolean' : 'string',
        multiple: field instanceof z.ZodArray,
      };

/** A command whose options are the fields of a schema. A list's option may repeat. */
export const command = <Schema extends z.ZodObject<z.ZodRawShape>>(
  usage: string,
  schema: Schema,
  run: (deps: AdminDependencies, options: z.output<Schema>) => Promise<string>,
): Command => ({
  usage,
  prepare: (args) => {
    const options = Object.fromEntries(
      Object.entries(schema.shape).map(([name, field]) => [name, optionFor(field)]),
    );
    const { data, error } = schema.safeParse({ ...parseArgs({ args, options }).values });
    if (!error) return (deps) => run(deps, data);
    throw new Error(
      error.issues.map(({ path, message }) => `--${String(path[0])}: ${message}`).join('\n'),
    );
  },
});

export const centerWithCode = async (db: Db, code: string) => {
  const center = await findCenterByCode(db, code);
  if (!center) throw new Refusal('not_found', `There is no center with the code ${code}`);
  return center;
};
