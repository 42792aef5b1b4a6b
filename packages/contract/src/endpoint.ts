import type * as z from 'zod';

export const apiPrefix = '/api/v1';

/**
 * Who may call an endpoint: anyone, a signed-in account that may lack a profile, a member who
 * passed the age gate and has a profile, or a moderator.
 */
export type Access = 'public' | 'account' | 'member' | 'staff';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Each `:name` segment is filled from the input field of that name. */
  path: string;
  access: Access;
  /** Other input fields travel in the query string for GET and DELETE, else in a JSON body. */
  input: z.ZodObject;
  output: z.ZodObject;
  /** The request body is the input's `bytes` field, not JSON. */
  isUpload?: boolean;
}

export type Endpoints = Record<string, Endpoint>;

export function listPathParameters(endpoint: Endpoint): string[] {
  const segments = endpoint.path.split('/');
  return segments.filter((segment) => segment.startsWith(':')).map((segment) => segment.slice(1));
}

export function hasRequestBody(endpoint: Endpoint): boolean {
  return endpoint.method === 'POST' || endpoint.method === 'PUT';
}
