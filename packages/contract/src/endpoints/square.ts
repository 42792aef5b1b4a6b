import type { Endpoints } from '../endpoint';

export const squareEndpoints = {} as const satisfies Endpoints;
