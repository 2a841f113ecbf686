import { fileURLToPath } from 'node:url';

// src/ and the built dist/ are siblings, so these paths hold for both.
const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_FOLDER = folder('../migrations');
export const VIEWS_FOLDER = folder('../views');
export const WEB_BUILD_FOLDER = folder('../../mobile/dist');
