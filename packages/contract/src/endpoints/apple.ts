import type { Endpoints } from '../endpoint';

export const appleEndpoints = {} as const satisfies Endpoints;
