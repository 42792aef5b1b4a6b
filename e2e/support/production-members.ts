import { callEndpoint, type EndpointName, type RequestInput } from '@penpal/contract';
import type { ProductionServer } from './production-server';

export type ProductionMember = Awaited<ReturnType<typeof signUpOverApi>>;

async function signInOverApi(server: ProductionServer, email: string) {
  const options = { baseUrl: server.url };
  const { attemptId } = await callEndpoint('requestSignIn', { email }, options);
  const code = server.inbox.listMail(email)[0]?.code ?? '';
  return callEndpoint('signInWithCode', { attemptId, code }, options);
}

/** Creates a member as a client would: tests cannot reach into the compiled server. */
export async function signUpOverApi(server: ProductionServer, displayName: string) {
  const email = `${displayName}@example.com`;
  const { accessToken } = await signInOverApi(server, email);
  const call = <Name extends EndpointName>(name: Name, input: RequestInput<Name>) =>
    callEndpoint(name, input, { baseUrl: server.url, accessToken });

  await call('setBirthDate', { birthDate: '1985-06-15', timeZone: 'UTC' });
  const { id } = await call('saveProfile', {
    displayName,
    country: 'PT',
    interests: ['hiking'],
    lifestyleTags: [],
    bio: 'I walk a lot and write about what I see.',
    acceptsTerms: true,
  });
  return { id, email, displayName, call };
}
