import { Refusal, type Center, type Role, type User } from '@outgate/domain';
import type { Api, Contact } from '@outgate/mobile/src/api/Api.ts';
import { Unreachable } from '@outgate/mobile/src/api/Unreachable.ts';
import { tripMaker } from '../tripMaker.ts';
import { identityOf, openSession, redeemGrant, signInChoices } from './access.ts';
import { createFaults, type Call } from './faults.ts';
import { createFixtures } from './fixtures.ts';
import { endSessions } from './peopleHandlers.ts';
import { copyOf, emptyRecords, withId, type RecordOptions } from './records.ts';
import { createStreams } from './streams.ts';
import { yardApi, type Transport } from './yardApi.ts';

export interface MemoryApiOptions extends RecordOptions {
  /** A page that lets one pick a person, and returns with their address as the grant. */
  signInPage?: string;
}

const TRIP_MAKER = {
  id: '00000000-0000-4000-b000-000000000000',
  external_subject: 'shift.lead@example.com',
  name: 'Shift lead',
  role: 'supervisor',
  active: true,
} as const;

const attempt = <Data>(work: () => Data): Data | Refusal => {
  try {
    return copyOf(work());
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
};

/** An `Api` with no server behind it, with methods to set up its data and to inject faults. */
export const memoryApi = ({
  signInPage = 'https://outgate.invalid/sign-in',
  ...options
}: MemoryApiOptions = {}) => {
  const records = emptyRecords(options);
  const fixtures = createFixtures(records);
  const calls: Call[] = [];
  const listeners = new Set<(contact: Contact) => void>();
  const faults = createFaults((): void => streams.review());
  const streams = createStreams(
    (token, centerId) =>
      !!withId(identityOf(records, token)?.centers ?? [], centerId) &&
      !faults.cutsStream({ name: 'watch', args: [centerId], token }),
  );

  const report = (contact: Contact) => listeners.forEach((listener) => listener(contact));

  const transport: Transport = async (call, work) => {
    calls.push(call);
    const failure = await faults.apply(call);
    const reply = failure && failure !== 'lostReply' ? failure : attempt(work);
    streams.review();
    if (reply === 'unreachable' || failure === 'lostReply') {
      report({ reached: false });
      throw new Unreachable();
    }
    const hasEnded = reply instanceof Refusal && reply.code === 'unauthorized';
    report({
      reached: true,
      clock: { serverTime: Date.parse(records.now()), roundTrip: 0 },
      endedToken: hasEnded ? call.token : undefined,
    });
    if (reply instanceof Refusal) throw reply;
    return reply;
  };

  /** For calls from another phone: faults don't apply, and the app's observers are not told. */
  const directTransport: Transport = async (_call, work) => {
    streams.review();
    return copyOf(work());
  };

  const api: Api = {
    healthUrl: signInPage,
    signInUrl: (request) => {
      const people = JSON.stringify(signInChoices(records));
      return `${signInPage}?${new URLSearchParams({ ...request, people }).toString()}`;
    },
    openSession: (request) =>
      transport({ name: 'openSession', args: [request] }, () =>
        redeemGrant(records, request.grant),
      ),
    actAs: (token) => yardApi({ records, streams, token }, transport),
    observe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  /** A session, with `yard` calls that bypass every fault. */
  const sessionFor = (user: Pick<User, 'id'>) => {
    const session = copyOf(openSession(records, user.id));
    const yard = yardApi({ records, streams, token: session.token }, directTransport);
    return { ...session, yard };
  };

  /** Makes trips as a supervisor of every center, who is on no center's staff. */
  const trips = tripMaker(
    yardApi({ records, streams, token: '' }, directTransport, () => ({
      centers: records.centers,
      user: { ...TRIP_MAKER, center_ids: records.centers.map(({ id }) => id) },
    })),
    {
      now: () => Date.parse(records.now()),
      newId: records.newId,
      photo: { uri: 'file:///unit.jpg', name: 'unit.jpg', type: 'image/jpeg' },
    },
  );

  return {
    ...api,
    ...faults.controls,
    ...fixtures,
    ...trips,
    /** Everything stored, to look at. */
    records,
    /** Every call that the app has made, oldest first, the failed ones too. */
    calls,
    sessionFor,

    /** A new person with an open session. */
    signIn: (role: Role, centers: Center | Center[], fields?: Partial<User>) =>
      sessionFor(fixtures.addPerson(role, centers, fields)),

    /** Ends one person's sessions, or everyone's. */
    expireSessions: (user?: Pick<User, 'id'>) => {
      endSessions(records, user?.id);
      streams.review();
    },
  };
};

export type MemoryApi = ReturnType<typeof memoryApi>;
