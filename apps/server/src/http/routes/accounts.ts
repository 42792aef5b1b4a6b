import type { accountEndpoints } from '@penpal/contract';
import { requestSignIn } from '../../features/accounts/request-sign-in';
import { refreshSession, signOut } from '../../features/accounts/sessions';
import { setBirthDate } from '../../features/accounts/set-birth-date';
import { previewSignInLink, signInWithCode, signInWithLink } from '../../features/accounts/sign-in';
import { setTimeZone } from '../../features/accounts/time-zone';
import type { Handlers } from '../handler';
import { deliverSession, sessionCookie } from '../session-cookie';

export const accountHandlers: Handlers<typeof accountEndpoints> = {
  requestSignIn,
  previewSignInLink,
  setBirthDate,
  setTimeZone,
  async signInWithCode(context, _visitor, input, reply) {
    return deliverSession(
      context,
      reply,
      await signInWithCode(context, input),
      input.tokenDelivery,
    );
  },
  async signInWithLink(context, _visitor, input, reply) {
    return deliverSession(
      context,
      reply,
      await signInWithLink(context, input),
      input.tokenDelivery,
    );
  },
  async refreshSession(context, _visitor, input, reply) {
    const refreshToken = input.refreshToken ?? sessionCookie.readToken(reply.request);
    const session = await refreshSession(context, refreshToken, input.retryId);
    return deliverSession(context, reply, session, input.refreshToken ? 'body' : 'cookie');
  },
  async signOut(context, account, _input, reply) {
    await signOut(context, account);
    sessionCookie.clearToken(reply);
    return {};
  },
};
