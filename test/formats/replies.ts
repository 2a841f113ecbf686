import { hash } from 'node:crypto';
import { accepted } from '../../backend/test/testTrips.ts';

/** What a caller reads at each path: the data, or a photo's checksum. */
export const repliesTo = async (caller, paths: string[]) => {
  const replies = {};
  for (const path of paths) {
    const { status, body, data, rawPayload } = await caller.get(path);
    if (status !== 200) throw new Error(`${path} answered ${body}`);
    replies[path] = data ?? hash('sha256', rawPayload);
  }
  return replies;
};

/** Imports a list into the caller's center, updating its trips, and gives the rows' outcomes. */
export const importList = async (caller, list: string) => {
  const [center] = (await accepted(caller.get('/me'))).centers;
  const form = new FormData();
  form.append('answers', JSON.stringify({ update: true }));
  form.append('file', new Blob([list]), 'list.csv');
  return (await accepted(caller.post(`/trips/import?center=${center.id}&commit=true`, form))).rows;
};
