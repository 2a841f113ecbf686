import type { Routes } from '../routes.ts';

export const boardRoutes: Routes = async () => {};
