import type * as z from 'zod';
import { accountEndpoints } from './accounts';
import { letterEndpoints } from './letters';
import { pickEndpoints } from './picks';
import { profileEndpoints } from './profile';
import { serviceEndpoints } from './service';
import { appleEndpoints } from './apple';
import { deskEndpoints } from './desk';
import { exportEndpoints } from './export';
import { ideaEndpoints } from './ideas';
import { letterboxEndpoints } from './letterbox';
import { premiumEndpoints } from './premium';
import { pushEndpoints } from './push';
import { safetyEndpoints } from './safety';
import { squareEndpoints } from './square';
import { staffEndpoints } from './staff';
import { styleEndpoints } from './styles';

export * from './accounts';
export * from './letters';
export * from './members';
export * from './picks';
export * from './profile';
export * from './apple';
export * from './desk';
export * from './export';
export * from './ideas';
export * from './letterbox';
export * from './premium';
export * from './push';
export * from './safety';
export * from './square';
export * from './staff';
export * from './styles';

export const endpoints = {
  ...accountEndpoints,
  ...letterEndpoints,
  ...pickEndpoints,
  ...profileEndpoints,
  ...serviceEndpoints,
  ...appleEndpoints,
  ...deskEndpoints,
  ...exportEndpoints,
  ...ideaEndpoints,
  ...letterboxEndpoints,
  ...premiumEndpoints,
  ...pushEndpoints,
  ...safetyEndpoints,
  ...squareEndpoints,
  ...staffEndpoints,
  ...styleEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/** What a client passes to an endpoint. */
export type RequestInput<Name extends EndpointName> = z.input<(typeof endpoints)[Name]['input']>;

/** What the server's operation receives, after validation. */
export type Input<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['input']>;

export type Output<Name extends EndpointName> = z.output<(typeof endpoints)[Name]['output']>;
