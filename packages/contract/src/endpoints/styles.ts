import type { Endpoints } from '../endpoint';

export const styleEndpoints = {} as const satisfies Endpoints;
