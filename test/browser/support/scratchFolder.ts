import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const scratchFolder = async () => {
  const path = await mkdtemp(join(tmpdir(), 'outgate-'));
  return { path, remove: () => rm(path, { recursive: true, force: true }) };
};
