import type { Context } from '@penpal/server/context';
import type { Services } from '@penpal/server/services/index';
import type { FastifyInstance } from 'fastify';

export const premiumStandIns: Pick<Services, 'topicEngine' | 'storeVerifier'> = {};

export const registerStoreEventsRoute: (app: FastifyInstance, context: Context) => void = () => {};
