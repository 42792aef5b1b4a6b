import type { EndpointName, endpoints, Input, Output } from '@penpal/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import type { CallersByAccess } from './authenticate';

export type Handler<Name extends EndpointName> = (
  context: Context,
  caller: CallersByAccess[(typeof endpoints)[Name]['access']],
  input: Input<Name>,
  reply: FastifyReply,
) => Output<Name> | Promise<Output<Name>>;

/** A handler for each endpoint of one contract group. */
export type Handlers<Group> = { [Name in keyof Group & EndpointName]: Handler<Name> };
