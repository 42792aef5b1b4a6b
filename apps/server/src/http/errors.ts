import { Refusal, refusalKinds, type RefusalKind } from '@penpal/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailableError } from '../db/unavailable-error';

const statusByRefusalKind: Record<RefusalKind, number> = {
  invalid: 400,
  unauthenticated: 401,
  payment_required: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unprocessable: 422,
  rate_limited: 429,
  unavailable: 503,
};

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(request.routeOptions.config.isUpload ? 'photo_too_large' : 'body_too_large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new Refusal('invalid_input', { fieldErrors: { request: error.message } });
  }
  if (isDatabaseUnavailableError(error)) {
    request.log.warn({ err: error, route: request.routeOptions.url }, 'database unavailable');
    return new Refusal('overloaded');
  }
  return undefined;
}

export function sendRefusal(reply: FastifyReply, { code, details }: Refusal): void {
  if (code === 'overloaded') reply.header('retry-after', '1');
  reply.status(statusByRefusalKind[refusalKinds[code]]).send({ code, ...details });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  if (refusal) {
    sendRefusal(reply, refusal);
    return;
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  reply.status(500).send({ code: 'internal_error' });
}
