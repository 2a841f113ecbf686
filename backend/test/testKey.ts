import type { Center, KeyAccess } from '@outgate/domain';
import { testClient } from './testClient.ts';
import type { TestCaller, TestServer } from './testServer.ts';
import { accepted } from './testTrips.ts';

/** A new key of a yard, with its token and its calls. */
export const testKey = async (
  { app }: TestServer,
  { center, supervisor }: { center: Center; supervisor: TestCaller },
  access: KeyAccess,
  name = 'Night import',
) => {
  const { key, token } = await accepted(
    supervisor.post('/keys', { center_id: center.id, name, access }),
  );
  return { key, token, ...testClient(app, token) };
};
