import fastifySwagger from '@fastify/swagger';
import { refusalKinds } from '@penpal/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';

const refusalSchema = {
  $id: 'Refusal',
  description: 'A refusal. Its code says why.',
  type: 'object',
  required: ['code'],
  properties: {
    code: { type: 'string', enum: Object.keys(refusalKinds) },
    fieldErrors: { type: 'object', additionalProperties: { type: 'string' } },
    field: { type: 'string' },
    categories: { type: 'array', items: { type: 'string' } },
    retryAt: { type: 'string', format: 'date-time' },
  },
};

/** Only the contract's endpoints have an `operationId`. Other routes stay out of the document. */
function describeRoute(schema: FastifySchema | undefined): FastifySchema {
  if (!schema?.operationId) return { hide: true };
  const refusalResponse = { $ref: `${refusalSchema.$id}#` };
  return { ...schema, response: { ...(schema.response as object), default: refusalResponse } };
}

/** Serves a description of the endpoints that are registered on `app` after this call. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.addSchema(refusalSchema);
  await app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Pen Pal Letter API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => schema.$id as string },
    transform: ({ schema, url }) => ({ schema: describeRoute(schema), url }),
  });
  app.get('/api/openapi.json', () => app.swagger());
}
