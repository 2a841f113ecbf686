import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { SERVER_TIME_HEADER } from '@outgate/domain';
import { refuseUnknownAddress } from '../../middlewares/errors.ts';
import { requireSession } from '../../middlewares/session.ts';
import type { Routes } from '../routes.ts';
import { adminLogRoutes } from './adminLog.ts';
import { billingRoutes } from './billing.ts';
import { boardRoutes } from './board.ts';
import { centerRoutes } from './centers.ts';
import { changeRoutes } from './changes.ts';
import { dockRoutes } from './docks.ts';
import { eventRoutes } from './events.ts';
import { eventTypeRoutes } from './eventTypes.ts';
import { keyRoutes } from './keys.ts';
import { openApi } from './openApi.ts';
import { pdfRoutes } from './pdfs.ts';
import { photoRoutes } from './photos.ts';
import { reportRoutes } from './reports.ts';
import { grantRoutes, sessionRoutes } from './sessions.ts';
import { streamRoutes } from './stream.ts';
import { thresholdRoutes } from './thresholds.ts';
import { tripImportRoutes } from './tripImport.ts';
import { tripRoutes } from './trips.ts';
import { userRoutes } from './users.ts';
import { yardEventRoutes } from './yardEvents.ts';

const RESOURCES = [
  sessionRoutes,
  boardRoutes,
  streamRoutes,
  changeRoutes,
  tripRoutes,
  billingRoutes,
  eventRoutes,
  yardEventRoutes,
  photoRoutes,
  tripImportRoutes,
  pdfRoutes,
  reportRoutes,
  centerRoutes,
  dockRoutes,
  eventTypeRoutes,
  thresholdRoutes,
  userRoutes,
  keyRoutes,
  adminLogRoutes,
];

const signedInRoutes: Routes = async (app) => {
  app.addHook('preParsing', requireSession);
  for (const routes of RESOURCES) app.register(routes);
};

export const apiV1: Routes = async (app) => {
  app.setNotFoundHandler(refuseUnknownAddress);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, app.deps.clock.now().getTime());
    // Devices are shared, so a cached reply must be reused only by the session that fetched it.
    if (reply.hasHeader('cache-control')) reply.header('vary', 'authorization');
    else reply.header('cache-control', 'no-store');
    done();
  });

  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(multipart);
  await app.register(openApi);
  app.register(grantRoutes);
  app.register(signedInRoutes);
};
