import type { Endpoints } from '../endpoint';

export const safetyEndpoints = {} as const satisfies Endpoints;
