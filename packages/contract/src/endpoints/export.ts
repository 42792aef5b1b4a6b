import type { Endpoints } from '../endpoint';

export const exportEndpoints = {} as const satisfies Endpoints;
