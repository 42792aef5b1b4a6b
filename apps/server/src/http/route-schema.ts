import { hasRequestBody, listPathParameters, type Endpoint } from '@penpal/contract';
import type { FastifySchema } from 'fastify';
import * as z from 'zod';

// OpenAPI 3.0's `nullable` compiles to a plain check, where `anyOf` would validate each value.
function toJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  return z.toJSONSchema(schema, { target: 'openapi-3.0', io, unrepresentable: 'any' });
}

/**
 * The response schema drives Fastify's serialiser, which drops every field that the contract does
 * not list. The request schemas only describe the API: Zod validates the input.
 */
export function buildRouteSchema(endpoint: Endpoint): FastifySchema {
  const pathParameters = listPathParameters(endpoint);
  const pathShape: Record<string, z.ZodType> = {};
  const otherShape: Record<string, z.ZodType> = {};
  for (const [name, field] of Object.entries<z.ZodType>(endpoint.input.shape)) {
    const shape = pathParameters.includes(name) ? pathShape : otherShape;
    shape[name] = field;
  }
  const otherFields = endpoint.isUpload
    ? { type: 'string', format: 'binary' }
    : toJsonSchema(z.object(otherShape), 'input');

  return {
    description: `Access: ${endpoint.access}.`,
    security: endpoint.access === 'public' ? [] : [{ bearerToken: [] }],
    consumes: endpoint.isUpload ? ['application/octet-stream'] : undefined,
    params: toJsonSchema(z.object(pathShape), 'input'),
    [hasRequestBody(endpoint) ? 'body' : 'querystring']: otherFields,
    response: { 200: toJsonSchema(endpoint.output, 'output') },
  };
}
