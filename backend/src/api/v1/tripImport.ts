import type { Routes } from '../routes.ts';

export const tripImportRoutes: Routes = async () => {};
