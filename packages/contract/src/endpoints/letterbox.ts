import type { Endpoints } from '../endpoint';

export const letterboxEndpoints = {} as const satisfies Endpoints;
