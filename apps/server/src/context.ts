import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './db/tables';
import type { Services } from './services';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface Config {
  /** The origin that members reach, without a trailing slash. */
  publicUrl: string;
  /** Key material for access tokens and keyed hashes. */
  secret: string;
  operatorName: string;
  contactEmail: string;
}

export interface Context {
  db: Kysely<Tables>;
  /** The pool under `db`, for libraries that run their own SQL. */
  pool: Pool;
  clock: Clock;
  logger: Logger;
  config: Config;
  services: Services;
}
