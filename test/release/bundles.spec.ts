import { execFile } from 'node:child_process';
import { readFile, readdir } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';

// These run with the journeys, since they read what `npm run build` made.

const root = fileURLToPath(new URL('../..', import.meta.url));

/** Development tools, stand-ins, sample people and tests, wherever they are. */
const NOT_FOR_RELEASE = /^\/?(dev|test|bench|\w+\/test)\/|\.test\.tsx?$/;

const FORM_LIBRARIES = ['zod', 'react-hook-form'];

const formLibrariesIn = (sources: string[]) =>
  FORM_LIBRARIES.filter((name) => sources.some((path) => path.includes(`/node_modules/${name}/`)));

const filesIn = async (folder: string, ending: string) =>
  (await readdir(folder, { recursive: true })).filter((name) => name.endsWith(ending)).sort();

/** The bundler's own list of what it put in. */
const sourcesIn = async (folder: string, bundle = '.js'): Promise<string[]> => {
  const maps = await filesIn(folder, `${bundle}.map`);
  const texts = await Promise.all(maps.map((name) => readFile(join(folder, name), 'utf8')));
  return texts.flatMap((text) => JSON.parse(text).sources);
};

test('the server holds nothing from dev/', async () => {
  const listed = await sourcesIn(join(root, 'backend/dist'));
  const sources = listed.map((path) => posix.join('backend/dist', path));

  expect(sources).toEqual(expect.arrayContaining(['backend/src/main.ts', 'domain/src/roles.ts']));
  expect(sources.filter((path) => NOT_FOR_RELEASE.test(path))).toEqual([]);
});

test('the web app holds nothing from dev/, and its first bundle no form library', async () => {
  test.slow();
  // It ships without source maps, so it is exported again with them.
  const mapped = test.info().outputPath('web');
  const command = 'run expo -w mobile -- export --platform web --source-maps --output-dir';
  await promisify(execFile)('npm', [...command.split(' '), mapped], { cwd: root });
  const sources = await sourcesIn(mapped);

  // A bundle is named by the hash of what it holds, so these are the ones that ship.
  expect(await filesIn(join(mapped, '_expo'), '.js')).toEqual(
    await filesIn(join(root, 'mobile/dist/_expo'), '.js'),
  );
  expect(sources).toEqual(expect.arrayContaining(['/mobile/index.ts', '/domain/src/roles.ts']));
  expect(sources.filter((path) => NOT_FOR_RELEASE.test(path))).toEqual([]);

  const page = await readFile(join(mapped, 'index.html'), 'utf8');
  const scripts = [...page.matchAll(/<script src="(.+?)"/g)].map(([, src]) => posix.basename(src));
  const first = (await Promise.all(scripts.map((name) => sourcesIn(mapped, name)))).flat();
  expect(first).toContain('/mobile/src/screens/board/BoardScreen.tsx');
  expect(formLibrariesIn(first)).toEqual([]);
  expect(formLibrariesIn(sources)).toEqual(FORM_LIBRARIES);
});
