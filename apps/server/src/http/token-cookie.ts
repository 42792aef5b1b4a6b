import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';

/** A cookie that scripts cannot read, and that browsers send only to `path` from this site. */
export function defineTokenCookie(name: string, path: string, maxAgeSeconds: number) {
  return {
    readToken(request: FastifyRequest): string {
      return request.cookies[name] ?? '';
    },
    setToken(context: Context, reply: FastifyReply, token: string): void {
      reply.setCookie(name, token, {
        path,
        httpOnly: true,
        sameSite: 'strict',
        secure: context.config.publicUrl.startsWith('https:'),
        maxAge: maxAgeSeconds,
      });
    },
    clearToken(reply: FastifyReply): void {
      reply.clearCookie(name, { path });
    },
  };
}
