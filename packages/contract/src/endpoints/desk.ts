import type { Endpoints } from '../endpoint';

export const deskEndpoints = {} as const satisfies Endpoints;
