import type { Routes } from '../routes.ts';

export const tripRoutes: Routes = async () => {};
