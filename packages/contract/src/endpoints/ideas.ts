import type { Endpoints } from '../endpoint';

export const ideaEndpoints = {} as const satisfies Endpoints;
