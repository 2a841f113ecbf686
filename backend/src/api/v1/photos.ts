import type { Routes } from '../routes.ts';

export const photoRoutes: Routes = async () => {};
