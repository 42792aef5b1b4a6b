import type { RestrictionKind } from '@penpal/contract';
import type { DaySettings } from './local-day';

/** The signed-in account that is calling. It may not have a profile yet. */
export interface Account extends DaySettings {
  id: string;
  sessionId: string;
  email: string | null;
  birthDate: string | null;
  viewer: Viewer | null;
}

/** The member who is calling, as read at the start of the request. */
export interface Viewer extends DaySettings {
  id: string;
  accountId: string;
  sessionId: string;
  birthDate: string;
  interests: string[];
  languages: string[];
  restrictions: RestrictionKind[];
  premiumUntil: Date | null;
}

export function isPremium(viewer: Pick<Viewer, 'premiumUntil'>, now: Date): boolean {
  return viewer.premiumUntil !== null && viewer.premiumUntil > now;
}
