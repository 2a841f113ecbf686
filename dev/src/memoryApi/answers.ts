import type { Identity } from '@outgate/domain';
import type { YardApi } from '@outgate/mobile/src/api/Api.ts';
import type { Records } from './records.ts';
import type { Streams } from './streams.ts';

/** The calls that are one request and one reply. */
export type Requests = Omit<YardApi, 'watch' | 'photoSource'>;

/** Who is asking, and of what. */
export interface Asking {
  records: Records;
  streams: Streams;
  caller: Identity;
  token: string;
}

/** Each call's work. It is done in one go, so writes take turns with no locking. */
export type Answers = {
  [Name in keyof Requests]: (
    asking: Asking,
    ...args: Parameters<Requests[Name]>
  ) => Awaited<ReturnType<Requests[Name]>>;
};
