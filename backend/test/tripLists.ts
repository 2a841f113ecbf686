import type { ImportAnswers } from '@outgate/domain';
import { readTripList } from '../src/services/tripImport/readTripList.ts';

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
