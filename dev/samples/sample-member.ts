import {
  endpoints,
  isPremiumStyle,
  type EnvelopeId,
  type LetterLength,
  type ReplyRhythm,
  type StationeryId,
} from '@penpal/contract';
import type { Context } from '@penpal/server/context';
import {
  authenticateAccount,
  authenticateMember,
} from '@penpal/server/features/accounts/authenticate';
import { setBirthDate } from '@penpal/server/features/accounts/set-birth-date';
import { signInVerifiedEmail } from '@penpal/server/features/accounts/sign-in';
import type { Viewer } from '@penpal/server/features/members/viewer';
import { saveProfile } from '@penpal/server/features/profile/save-profile';

export interface SampleProfile {
  /** The local part of the member's email address. */
  handle: string;
  name: string;
  country: string;
  timeZone: string;
  birthDate: string;
  interests: string[];
  lifestyleTags: string[];
  bio: string;
  languages?: string[];
  letterLength?: LetterLength;
  replyRhythm?: ReplyRhythm;
  firstLetterQuestion?: string;
}

export interface SampleMember extends SampleProfile {
  /** A member with a premium style gets a subscription. */
  styles: { stationeryId: StationeryId; envelopeId: EnvelopeId };
  /** Published in the Square, tagged with the member's first three interests. */
  post: string;
  /** The main paragraph of the member's first answer from the dev page. */
  reply: string;
}

export function getSampleEmail(handle: string): string {
  return `${handle}@samples.example`;
}

export function hasPremiumStyle({ styles }: SampleMember): boolean {
  return isPremiumStyle(styles.stationeryId) || isPremiumStyle(styles.envelopeId);
}

/** Signs the member up through the product's own operations. Safe to repeat. */
export async function createSampleMember(context: Context, sample: SampleProfile): Promise<Viewer> {
  const { accessToken } = await signInVerifiedEmail(context, getSampleEmail(sample.handle));
  await setBirthDate(context, await authenticateAccount(context, accessToken), sample);
  const profile = endpoints.saveProfile.input.parse({
    ...sample,
    // The mark is part of the name, so every screen shows it without knowing about samples.
    displayName: `${sample.name} (sample)`,
    acceptsTerms: true,
  });
  await saveProfile(context, await authenticateAccount(context, accessToken), profile);
  return authenticateMember(context, accessToken);
}

export async function getSampleViewer(context: Context, handle: string): Promise<Viewer> {
  const { accessToken } = await signInVerifiedEmail(context, getSampleEmail(handle));
  return authenticateMember(context, accessToken);
}
