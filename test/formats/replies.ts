import { hash } from 'node:crypto';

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
