import { Refusal } from '@outgate/domain';
import type { YardApi } from '@outgate/mobile/src/api/Api.ts';
import { identify } from './access.ts';
import type { Call } from './faults.ts';
import type { Handlers, CallContext, Requests } from './handlers.ts';
import { peopleHandlers } from './peopleHandlers.ts';
import { copyOf } from './records.ts';
import { reportHandlers } from './reportHandlers.ts';
import { setupHandlers } from './setupHandlers.ts';
import { tripReads } from './tripReads.ts';
import { tripWrites } from './tripWrites.ts';

/** Runs a call's handler and gives its reply, as the network would. */
export type Transport = <Reply>(call: Call, work: () => Reply) => Promise<Reply>;

const needsServer = (what: string) => () => {
  throw new Refusal('conflict', `${what} needs the real server: start it with npm run dev`);
};

const handlers: Handlers = {
  ...peopleHandlers,
  ...reportHandlers,
  ...setupHandlers,
  ...tripReads,
  ...tripWrites,
  importTrips: needsServer('Importing'),
  gatePass: needsServer('A gate pass'),
  gatePasses: needsServer('A gate pass'),
  tripRecordPdf: needsServer('A trip record'),
};

/** The calls of one session, each made through `transport`. */
export const yardApi = (
  session: Omit<CallContext, 'caller'>,
  transport: Transport,
  identifyCaller = () => identify(session.records, session.token),
): YardApi => {
  const { records, streams, token } = session;

  const request =
    (name: keyof Requests) =>
    (...given: unknown[]) => {
      const args = given.map(copyOf);
      const handler = handlers[name] as (context: CallContext, ...args: unknown[]) => unknown;
      return transport({ name, args, token }, () =>
        handler({ ...session, caller: identifyCaller() }, ...args),
      );
    };
  const names = Object.keys(handlers) as (keyof Requests)[];

  return {
    ...(Object.fromEntries(names.map((name) => [name, request(name)])) as Requests),
    watch: (centerId, watcher) => streams.open({ token, centerId, watcher }),
    photoSource: (path) => ({ uri: records.photos.get(path)?.uri ?? path }),
  };
};
