import { forBoardKey, Refusal, requireKeyAccess, type CallKind } from '@outgate/domain';
import type { Watcher, YardApi } from '@outgate/mobile/src/api/Api.ts';
import { identify } from './access.ts';
import type { Call } from './faults.ts';
import type { Handlers, CallContext, Requests } from './handlers.ts';
import { keyHandlers } from './keyHandlers.ts';
import { peopleHandlers } from './peopleHandlers.ts';
import { copyOf } from './records.ts';
import { reportHandlers } from './reportHandlers.ts';
import { setupHandlers } from './setupHandlers.ts';
import { tripReads } from './tripReads.ts';
import { tripWrites } from './tripWrites.ts';
import { yardEventHandlers } from './yardEventHandlers.ts';

/** Runs a call's handler and gives its reply, as the network would. */
export type Transport = <Reply>(call: Call, work: () => Reply) => Promise<Reply>;

const needsServer = (what: string) => () => {
  throw new Refusal('conflict', `${what} needs the real server: start it with npm run dev`);
};

const handlers: Handlers = {
  ...keyHandlers,
  ...peopleHandlers,
  ...reportHandlers,
  ...setupHandlers,
  ...tripReads,
  ...tripWrites,
  ...yardEventHandlers,
  importTrips: needsServer('Importing'),
  gatePass: needsServer('A gate pass'),
  gatePasses: needsServer('A gate pass'),
  tripRecordPdf: needsServer('A trip record'),
};

const BOARD_READS = ['me', 'timeZones', 'board', 'docks', 'eventTypes', 'thresholds'];
const WRITES = /^(add|cancel|clear|correct|create|edit|end|import|record|revoke|set|upload|void)/;

const kindOf = (name: keyof Requests): CallKind => {
  if (name === 'closeSession') return 'signOut';
  if (BOARD_READS.includes(name)) return 'board';
  return WRITES.test(name) ? 'write' : 'read';
};

const boardKeyWatcher = (watcher: Watcher): Watcher => ({
  ...watcher,
  onTrip: (trip) => watcher.onTrip(forBoardKey('trip', trip)),
  onYardEvent: (event) => watcher.onYardEvent(forBoardKey('yard_event', event)),
});

/** The calls of one session, each made through `transport`. */
export const yardApi = (
  session: Omit<CallContext, 'caller'>,
  transport: Transport,
  identifyCaller = () => identify(session.records, session.token),
): YardApi => {
  const { records, streams, token } = session;
  const isBoardKey = records.keys.get(token)?.access === 'board';

  const request =
    (name: keyof Requests) =>
    (...given: unknown[]) => {
      const args = given.map(copyOf);
      const handler = handlers[name] as (context: CallContext, ...args: unknown[]) => unknown;
      return transport({ name, args, token }, () => {
        const caller = identifyCaller();
        requireKeyAccess(caller, kindOf(name));
        const reply = handler({ ...session, caller }, ...args);
        return isBoardKey && name === 'board' ? forBoardKey('board', reply) : reply;
      });
    };
  const names = Object.keys(handlers) as (keyof Requests)[];

  return {
    ...(Object.fromEntries(names.map((name) => [name, request(name)])) as Requests),
    watch: (centerId, watcher) =>
      streams.open({ token, centerId, watcher: isBoardKey ? boardKeyWatcher(watcher) : watcher }),
    photoSource: (path) => ({ uri: records.photos.get(path)?.uri ?? path }),
  };
};
