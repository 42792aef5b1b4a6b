import { idSchema, Refusal } from '@penpal/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { photoPathPrefix } from '../features/members/member-summary';
import { readPhoto } from '../features/members/photos';

const photoHeaders = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=3600',
  'x-content-type-options': 'nosniff',
};

/** The unguessable id is the permission: image elements cannot send a Bearer token. */
export function registerPhotoRoute(app: FastifyInstance, context: Context): void {
  app.get<{ Params: { photoId: string } }>(`${photoPathPrefix}:photoId`, async (request, reply) => {
    const photoId = idSchema.safeParse(request.params.photoId).data;
    if (!photoId) throw new Refusal('not_found');
    const jpeg = await readPhoto(context, photoId);
    return reply.headers(photoHeaders).send(jpeg);
  });
}
