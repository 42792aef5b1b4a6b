import type * as z from 'zod';
import { accountEndpoints } from './accounts';
import { letterEndpoints } from './letters';
import { pickEndpoints } from './picks';
import { profileEndpoints } from './profile';
import { serviceEndpoints } from './service';

export * from './accounts';
export * from './letters';
export * from './members';
export * from './picks';
export * from './profile';

export const endpoints = {
  ...accountEndpoints,
  ...letterEndpoints,
  ...pickEndpoints,
  ...profileEndpoints,
  ...serviceEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/** What a client passes to an endpoint. */
export type RequestInput<Name extends EndpointName> = z.input<(typeof endpoints)[Name]['input']>;

/** What the server's operation receives, after validation. */
export type Input<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['input']>;

export type Output<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['output']>;
