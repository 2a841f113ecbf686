import swagger from '@fastify/swagger';
import { can, REFUSAL_CODES, ROLES } from '@outgate/domain';
import plugin from 'fastify-plugin';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { SIGNED_OUT } from '../../middlewares/rateLimit.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The fields that come beside the `file` of a multipart body, which the route reads itself. */
    upload?: z.ZodObject;
  }
}

const failureShape = z
  .object({
    error: z.object({
      code: z.enum(REFUSAL_CODES),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Failure', description: 'Why the call was refused, in words fit to show' });

/** Describes every route that is registered after it, from the route's own schemas. */
export const openApi = plugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Outgate', version: '1' },
      servers: [{ url: app.prefix }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: (document) => {
      const { schema, route, url } = document;
      const { permission, upload } = route.config ?? {};
      const described = {
        ...schema,
        ...(upload && {
          consumes: ['multipart/form-data'],
          body: upload.extend({ file: z.file() }),
        }),
        hide: schema?.hide ?? !url.startsWith(app.prefix),
        response: { ...(schema?.response as object), default: failureShape },
        'x-roles': permission && ROLES.filter((role) => can(role, permission)),
      };
      return jsonSchemaTransform({ ...document, schema: described });
    },
    transformObject: jsonSchemaTransformObject,
  });

  app.get(
    '/openapi.json',
    { config: SIGNED_OUT, schema: { summary: 'This document', security: [] } },
    () => app.swagger(),
  );
});
