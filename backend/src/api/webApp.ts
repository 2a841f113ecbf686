import { basename, extname } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { refuseUnknownAddress } from '../middlewares/errors.ts';
import { allowContent, SELF } from '../middlewares/security.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;
const NEVER_A_SCREEN = /^\/(api|_expo|assets)(\/|$)|^\/[^/]+\.\w+$/;

const asksForScreen = ({ method, url, headers }: FastifyRequest) => {
  const [path = ''] = url.split('?', 1);
  if ((method !== 'GET' && method !== 'HEAD') || NEVER_A_SCREEN.test(path)) return false;
  // A trip's code may look like a file's name.
  return !extname(path) || Boolean(headers.accept?.includes('text/html'));
};

/** Serves the web build, with index.html at the address of every screen. */
export const webApp: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  app.addHook(
    'onRequest',
    allowContent({
      // The QR decoder is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web writes its style sheet as it runs.
      styleSrc: [SELF, "'unsafe-inline'"],
      // Photos are shown, and read for upload, from the browser's memory.
      imgSrc: [SELF, 'blob:', 'data:'],
      connectSrc: [SELF, 'blob:', 'data:'],
      mediaSrc: ['blob:', 'mediastream:'],
      fontSrc: [SELF],
      manifestSrc: [SELF],
      workerSrc: [SELF],
    }),
  );

  await app.register(staticFiles, {
    root: folder,
    preCompressed: true,
    dotfiles: 'ignore',
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED_NAME.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.setNotFoundHandler((request, reply) => {
    if (!asksForScreen(request)) refuseUnknownAddress();
    reply.code(200).sendFile('index.html');
  });
};
