import type { ImportAnswers, Trip } from '@outgate/domain';
import { readTripList } from '../src/services/tripImport/readTripList.ts';
import type { TestServer } from './testServer.ts';
import { accepted, testYard } from './testTrips.ts';

/** Reads a list as a center in Guadalajara, six hours behind UTC all year, would in January 2027. */
export const readList = (
  list: string | Uint8Array,
  answers: ImportAnswers = {},
  timezone = 'America/Mexico_City',
) => readTripList(Buffer.from(list), answers, { timezone, now: '2027-01-07T18:00:00.000Z' });

export const listForm = (list: string | Uint8Array<ArrayBuffer>, answers?: object | string) => {
  const form = new FormData();
  if (answers) {
    form.append('answers', typeof answers === 'string' ? answers : JSON.stringify(answers));
  }
  form.append('file', new Blob([list]), 'trips.csv');
  return form;
};

/** A test yard whose Traffic imports lists, and changes trips as in the app. */
export const importingYard = async (server: TestServer, fields = {}) => {
  const yard = await testYard(server, fields);
  const send =
    (commit: boolean) =>
    (...form: Parameters<typeof listForm>) =>
      yard.traffic.post(
        `/trips/import?center=${yard.center.id}&commit=${commit}`,
        listForm(...form),
      );
  const board = async () =>
    (await accepted(yard.traffic.get('/board', { center: yard.center.id }))).trips;
  const edit = async (trip: Trip, plan: object) => {
    const { version } = (await yard.recordOf(trip)).trip;
    return accepted(yard.traffic.patch(`/trips/${trip.id}`, { ...plan, version }));
  };
  const cancel = ({ id }: Trip) =>
    accepted(yard.traffic.post(`/trips/${id}/cancel`, { reason: 'No cargo' }));
  return { ...yard, preview: send(false), commit: send(true), board, edit, cancel };
};
