/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from that pattern. */
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { diskPhotoStore } from '@outgate/backend/core/photoStore.ts';
import { findUserByAddress, saveUser } from '@outgate/backend/repositories/users.ts';
import { addCenter, type NewCenter } from '@outgate/backend/services/admin/centers.ts';
import { openSession } from '@outgate/backend/services/sessions.ts';
import { makeSampleYard } from '@outgate/dev/sampleYard/makeSampleYard.ts';
import { serverHost } from '@outgate/dev/sampleYard/serverHost.ts';
import { unitPhoto } from '@outgate/dev/sampleYard/unitPhoto.ts';
import { tripMaker, type WantedTrip } from '@outgate/dev/tripMaker.ts';
import type { Center, Role, Session, Trip, User } from '@outgate/domain';
import type { YardApi } from '@outgate/mobile/src/api/Api.ts';
import { test } from '@playwright/test';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { productionServer, type ProductionServer } from './productionServer.ts';

// To Node the app is CommonJS and the domain is not, a mix that Playwright's loader cannot follow.
const { httpApi } = requireTypeScript('@outgate/mobile/src/api/httpApi.ts', import.meta.url);

/** Someone with an open session, and their calls. */
export type Person = Session & { yard: YardApi };

interface YardFixtures {
  /** Running at the start of each journey, whatever the last one did to it. */
  server: ProductionServer;
  /** A center that is this journey's alone, in Monterrey's time, with no docks or trips. */
  center: Center;
  /** One person of each role in that center. */
  staff: Record<Role, Person>;
  addCenter: (fields?: Partial<NewCenter>) => Promise<Center>;
  addPerson: (role: Role, fields?: Partial<User>) => Promise<Person>;
  /** Makes a trip in any status, as the supervisor. */
  makeTrip: (wanted?: WantedTrip) => Promise<Trip>;
  advanceTrip: ReturnType<typeof tripMaker>['advanceTrip'];
  /** The sample yard's people in Monterrey. Journeys share that yard, so only look at it. */
  sampleStaff: Record<Role, Person>;
}

const NAMES = { traffic: 'Teresa Garza', operations: 'Omar Salinas', supervisor: 'Sofía Leal' };

// A worker's journeys share a database, where codes and addresses must differ.
let centers = 0;
let people = 0;

export const sessionFor = async (server: ProductionServer, userId: string): Promise<Person> => {
  const session = await openSession(server.deps, userId);
  return { ...session, yard: httpApi(server.url).actAs(session.token) };
};

const oneOfEachRole = async (personWith: (role: Role) => Promise<Person>) => ({
  traffic: await personWith('traffic'),
  operations: await personWith('operations'),
  supervisor: await personWith('supervisor'),
});

const tripsBy = async ({ yard }: Person) => {
  const photo = new Blob([await unitPhoto()], { type: 'image/jpeg' });
  return tripMaker(yard, { now: Date.now, newId: randomUUID, photo });
};

export const yardTest = test.extend<YardFixtures, { workerServer: ProductionServer }>({
  workerServer: [
    async ({}, provide) => {
      const server = await productionServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer: server }, provide, info) => {
    server.log = '';
    await server.start();
    await provide(server);
    if (info.status !== info.expectedStatus) {
      await writeFile(info.outputPath('server.log'), server.log);
    }
  },

  addCenter: ({ server }, provide) =>
    provide((fields) =>
      addCenter(server.deps, {
        code: `DC${++centers}`,
        name: 'Monterrey',
        timezone: 'America/Monterrey',
        ...fields,
      }),
    ),

  center: async ({ addCenter }, provide) => provide(await addCenter()),

  addPerson: ({ server, center }, provide) =>
    provide(async (role, fields) => {
      const user = {
        id: randomUUID(),
        external_subject: `${role}${++people}@example.com`,
        name: NAMES[role],
        role,
        center_ids: [center.id],
        active: true,
        ...fields,
      };
      await saveUser(server.pool, user);
      return sessionFor(server, user.id);
    }),

  staff: async ({ addPerson }, provide) => provide(await oneOfEachRole(addPerson)),

  sampleStaff: async ({ server }, provide) => {
    const { pool, photoFolder } = server;
    const find = (role: Role) => findUserByAddress(pool, `${role}@example.com`);
    if (!(await find('supervisor'))) {
      const host = serverHost({ pool, photos: diskPhotoStore(photoFolder) });
      await makeSampleYard(host, Date.now(), 'MTY');
    }
    await provide(await oneOfEachRole(async (role) => sessionFor(server, (await find(role))!.id)));
  },

  makeTrip: async ({ staff, center }, provide) => {
    const { makeTrip } = await tripsBy(staff.supervisor);
    await provide((wanted) => makeTrip(center, wanted));
  },

  advanceTrip: async ({ staff }, provide) => provide((await tripsBy(staff.supervisor)).advanceTrip),
});
