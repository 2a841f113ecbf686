import type { Identity } from '@outgate/domain';
import type { YardApi } from '@outgate/mobile/src/api/Api.ts';
import type { Records } from './records.ts';
import type { Streams } from './streams.ts';

/** The calls that are one request and one reply. */
export type Requests = Omit<YardApi, 'watch' | 'photoSource'>;

/** The caller, and the state that the call works on. */
export interface CallContext {
  records: Records;
  streams: Streams;
  caller: Identity;
  token: string;
}

/** A handler for each call. They are synchronous, so writes need no locking. */
export type Handlers = {
  [Name in keyof Requests]: (
    context: CallContext,
    ...args: Parameters<Requests[Name]>
  ) => Awaited<ReturnType<Requests[Name]>>;
};
