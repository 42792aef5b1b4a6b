import type { Endpoints } from '../endpoint';

export const staffEndpoints = {} as const satisfies Endpoints;
