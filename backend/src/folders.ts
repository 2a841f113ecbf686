import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

// src/ and the built dist/ are siblings, so these paths hold for both.
const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_FOLDER = folder('../migrations');
export const VIEWS_FOLDER = folder('../views');
export const WORKERS_FOLDER = folder('../workers');
export const WEB_BUILD_FOLDER = folder('../../mobile/dist');
export const WEB_FONTS_FOLDER = dirname(
  createRequire(import.meta.url).resolve('@fontsource/inter/files/inter-latin-500-normal.woff2'),
);
