import type { Endpoints } from '../endpoint';

export const pushEndpoints = {} as const satisfies Endpoints;
