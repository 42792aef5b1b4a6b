import type { Endpoints } from '../endpoint';

export const premiumEndpoints = {} as const satisfies Endpoints;
