import { memoryApi } from '@outgate/dev/memoryApi/memoryApi.ts';
import { httpApi } from '@outgate/mobile/src/api/httpApi.ts';
import { vi } from 'vitest';
import { signInVisit } from '../../backend/test/signInVisit.ts';
import { testClock } from '../../backend/test/testClock.ts';
import { START, startTestServer } from '../../backend/test/testServer.ts';
import { StreamingRequest } from './StreamingRequest.ts';

/** Each gives an `Api`, and the few things that no call can do. */
export const BACKENDS = {
  'in memory': async () => {
    const clock = testClock(START);
    const api = memoryApi({ now: () => clock.now().getTime() });
    return {
      api,
      clock,
      addCenter: api.addCenter,
      signIn: api.signIn,
      grantFor: async (address) => ({ grant: address, code_verifier: 'unchecked' }),
      close: async () => {},
    };
  },

  'on the server': async () => {
    vi.stubGlobal('XMLHttpRequest', StreamingRequest);
    const server = await startTestServer();
    return {
      ...server,
      api: httpApi(await server.listen()),
      grantFor: async (address) => {
        const visit = signInVisit(server, address);
        return { grant: await visit.getGrant(), code_verifier: visit.verifier };
      },
    };
  },
};
