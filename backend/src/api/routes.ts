import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** A resource's routes, with requests and replies typed by their zod schemas. */
export type Routes = FastifyPluginAsyncZod;

/** The envelope of a success. */
export const dataOf = <Data extends z.ZodType>(data: Data) => z.object({ data });

export const itemsOf = <Item extends z.ZodType>(item: Item) =>
  dataOf(z.object({ items: z.array(item) }));

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  dataOf(z.object({ items: z.array(item), next_cursor: z.string().nullable() }));

/** A reply that is not JSON: a PDF, a CSV file, an image or a stream. */
export const fileOf = (mime: string, description: string) => ({
  description,
  content: { [mime]: { schema: z.unknown() } },
});

/** A route's `config` when only supervisors may call it. */
export const FOR_SUPERVISORS = { permission: 'administer' } as const;
