import type { Handler } from '../handler';

export const getServiceInfo: Handler<'getServiceInfo'> = ({ config, services }) => ({
  operatorName: config.operatorName,
  contactEmail: config.contactEmail,
  moderationProviderName: services.moderationEngine.providerName,
  ideasProviderName: services.topicEngine?.providerName ?? null,
  hasAppleSignIn: services.appleIdentity !== undefined,
  hasPurchases: services.storeVerifier !== undefined,
  pushPlatforms: services.pushSender?.platforms ?? [],
});
