import type { FastifyInstance, InjectOptions } from 'fastify';

/** Calls under /api/v1. A reply is Fastify's injected one, plus `status`, `data` and `error`. */
export const testClient = (app: FastifyInstance, token?: string) => {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  const call = async (method: string, path: string, options: InjectOptions = {}) => {
    const reply = await app.inject({
      ...options,
      method: method as InjectOptions['method'],
      url: `/api/v1${path}`,
      headers: { ...authorization, ...options.headers },
    });
    const isJson = reply.body && String(reply.headers['content-type']).includes('json');
    const { data, error } = isJson ? reply.json() : { data: undefined, error: undefined };
    return Object.assign(reply, { status: reply.statusCode, data, error });
  };

  return {
    headers: authorization,
    call,
    get: (path: string, query?: Record<string, any>) => call('GET', path, { query }),
    /** The body is sent as JSON, or as multipart if it is a FormData. */
    post: (path: string, body?: object) => call('POST', path, { body }),
    patch: (path: string, body: object) => call('PATCH', path, { body }),
    put: (path: string, body: object) => call('PUT', path, { body }),
    delete: (path: string) => call('DELETE', path),
  };
};
