import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { PHOTO, contract, eventOn, refusalOf } from './contract.ts';

/** Good arguments for each call, by whether it names a center or one of its records. */
const callsIn = async ({ center, supervisor, agent, makeTrip }) => {
  const { id: center_id } = center;
  const trip = await makeTrip({ status: 'loaded' });
  const [{ events }, [dock], [type]] = await Promise.all([
    supervisor.tripRecord(trip.id),
    supervisor.docks(center_id),
    supervisor.eventTypes(center_id),
  ]);
  const day = '2027-01-07';
  return {
    byCenter: {
      board: [center_id],
      searchTrips: [{ center: center_id }],
      tripSuggestions: [center_id],
      createTrip: [{ ...trip, id: randomUUID(), code: null }],
      report: [{ center: center_id, from: day, to: day }],
      reportCsv: [{ center: center_id, from: day, to: day }],
      docks: [center_id],
      addDocks: [{ center_id, labels: ['D9'] }],
      eventTypes: [center_id],
      addEventType: [{ center_id, label: 'Wash' }],
      thresholds: [center_id],
      setThreshold: [{ center_id, status: 'arrived', max_minutes: 5 }],
      users: [center_id],
      addUser: [{ ...agent.user, external_subject: 'new@example.com' }],
      adminLog: [{ center: center_id }],
    },
    byRecord: {
      tripRecord: [trip.id],
      editTrip: [trip.id, { version: trip.version }],
      cancelTrip: [trip.id, 'No stock'],
      recordBilling: [
        trip.id,
        { document_no: 'F', amount_minor: 1, currency: 'MXN', document_date: day },
      ],
      correctBilling: [trip.id, { reason: 'Typo' }],
      recordEvent: [eventOn(trip, 'departure')],
      voidEvent: [events[0].id, 'Mistake'],
      uploadPhoto: [{ id: randomUUID(), trip_id: trip.id, file: PHOTO }],
      editDock: [dock.id, { active: false }],
      editEventType: [type.id, { label: 'Planned' }],
      editCenter: [center_id, { free_minutes: 5 }],
      editUser: [agent.user.id, { name: 'Other' }],
      endSessions: [agent.user.id],
      clearSignInLimits: [agent.user.id],
    },
  };
};

const FOR_TRAFFIC = 'createTrip editTrip cancelTrip recordBilling correctBilling report reportCsv';
const FOR_SUPERVISORS = `voidEvent addDocks editDock addEventType editEventType setThreshold
  editCenter users addUser editUser endSessions clearSignInLimits adminLog`;

const expectRefused = async (status, person, calls, names = Object.keys(calls)) => {
  for (const name of names) {
    expect(await refusalOf(person[name](...calls[name])), name).toMatch(new RegExp(`^${status} `));
  }
};

contract('access', {
  async 'another center is forbidden, and its records are not found'({ supervisor, elsewhere }) {
    const { byCenter, byRecord } = await callsIn(await elsewhere());
    await expectRefused(403, supervisor, byCenter);
    await expectRefused(404, supervisor, byRecord);
  },

  async 'another role’s work is forbidden'(yard) {
    const { byCenter, byRecord } = await callsIn(yard);
    const calls = { ...byCenter, ...byRecord };
    await expectRefused(403, yard.agent, calls, `${FOR_TRAFFIC} ${FOR_SUPERVISORS}`.split(/\s+/));
    await expectRefused(403, yard.traffic, calls, `recordEvent ${FOR_SUPERVISORS}`.split(/\s+/));
  },
});
