import type { Endpoints } from '../endpoint';

export * from './staff-schemas';

export const staffEndpoints = {} as const satisfies Endpoints;
