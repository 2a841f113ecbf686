import { existsSync } from 'node:fs';
import { WEB_BUILD_FOLDER } from '@outgate/backend/folders.ts';
import { checkDatabaseServer } from '@outgate/dev/localDatabase.ts';
import { makeCertificate } from './certificate.ts';
import { chromiumPath } from './chromium.ts';
import { SERVER_BUILD } from './productionServer.ts';
import { scratchFolder } from './scratchFolder.ts';

/** Playwright's global setup: says once what is missing, rather than in every journey. */
export default async () => {
  chromiumPath();
  await checkDatabaseServer();
  if (![SERVER_BUILD, WEB_BUILD_FOLDER].every(existsSync)) {
    throw new Error('Journeys run on the production build. Make it with npm run build.');
  }
  const folder = await scratchFolder();
  await makeCertificate(folder.path);
  return folder.remove;
};
