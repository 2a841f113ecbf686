import type { Routes } from '../routes.ts';

export const paperRoutes: Routes = async () => {};
