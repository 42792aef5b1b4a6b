import type { AppServices } from '../services';

/** A browser has no App Store, no native Apple sheet and no device push token. */
export function createPlatformServices(): AppServices {
  return {};
}
