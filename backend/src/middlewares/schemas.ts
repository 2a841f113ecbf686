import type { FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';

/** Input passes through its route's zod schemas. A reply's schema only types and documents it. */
export const parseWithSchemas = (app: FastifyInstance) => {
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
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
