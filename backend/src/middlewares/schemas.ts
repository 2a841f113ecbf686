import type { FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';
import { unknownAddress } from './errors.ts';

/** In an edit, a blank value clears its field. In other requests it counts as left out. */
const EDITS = ['PATCH', 'PUT'];

const withoutBlanks = (input: unknown) =>
  input && typeof input === 'object' && !Array.isArray(input)
    ? Object.fromEntries(Object.entries(input).filter(([, value]) => (value ?? '') !== ''))
    : input;

/** Input passes through its route's zod schemas. A reply's schema only types and documents it. */
export const parseWithSchemas = (app: FastifyInstance) => {
  app.setValidatorCompiler<ZodType>(({ schema, method, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(EDITS.includes(method) ? input : withoutBlanks(input));
    if (!error) return { value: data };
    return { error: httpPart === 'params' ? unknownAddress() : error };
  });
  app.setSerializerCompiler(() => JSON.stringify);

  // Scripts often declare JSON on every call, the ones with no body too.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? void parseJson(request, text, done) : done(null)),
  );
};
