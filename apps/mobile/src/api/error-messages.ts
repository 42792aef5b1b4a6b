import {
  isRefusal,
  limits,
  UnreachableError,
  type RefusalCode,
  type RefusalDetails,
  type ScreeningCategory,
} from '@penpal/contract';
import { formatDay, formatMoment } from '../ui/dates';

const categoryDescriptions: Record<ScreeningCategory, string> = {
  hate: 'hateful language',
  harassment: 'harassment',
  threat: 'a threat',
  sexual: 'sexual content',
};

function describeFlaggedText({ categories = [] }: RefusalDetails): string {
  const description = categories.map((category) => categoryDescriptions[category]).join(' and ');
  return `This seems to contain ${description}, which our community rules don't allow. Please reword it.`;
}

function describeRetry({ retryAt }: RefusalDetails): string {
  return retryAt ? `Try again ${formatMoment(retryAt)}.` : 'Try again later.';
}

const messagesByCode: Record<RefusalCode, string | ((details: RefusalDetails) => string)> = {
  invalid_input: ({ fieldErrors = {} }) => Object.values(fieldErrors).join(' '),
  body_too_large: 'This is over the limit of 256 KB. Please shorten it.',
  not_found: "This isn't available any more.",
  id_conflict: 'An earlier version of this was already sent. Your text is kept as a new draft.',
  feature_off: "This isn't available here.",
  overloaded: "We're very busy just now. Try again in a moment.",

  unauthenticated: 'Please sign in again.',
  session_ended: 'Please sign in again.',
  sign_in_expired: 'That code or link has expired or was already used. Ask for a new one.',
  code_wrong: "That code isn't right. Check the newest email and try again.",
  code_tries_spent: 'That was five wrong tries. Ask for a new code.',
  code_locked: 'Too many wrong codes were tried today. Use the link in the email instead.',
  address_mail_limit: (details) =>
    `We've sent this address five emails in 15 minutes. ${describeRetry(details)}`,
  network_mail_limit: (details) =>
    `Too many sign-in emails were asked for from this network. ${describeRetry(details)}`,
  mail_rejected: "We couldn't deliver to that address. Check its spelling.",
  mail_unavailable: "Can't sign in now. Our email isn't going out; try again in a few minutes.",
  apple_token_invalid: "Apple couldn't confirm that sign-in. Please try again.",
  apple_unavailable: "Can't sign in now with Apple. Try again, or use your email.",

  underage: 'Pen Pal Letter is only for adults aged 18 and over, so we have deleted this account.',
  birth_date_required: 'Tell us your date of birth first.',
  birth_date_locked: "A date of birth can't be changed.",
  profile_required: 'Finish your profile first.',
  photo_too_large: 'That photo is over 15 MB. Choose a smaller one.',
  photo_too_many_pixels: 'That photo is over 64 megapixels. Choose a smaller one.',
  photo_heic: "That photo is in HEIC format, which we can't read here. Save it as a JPEG first.",
  photo_unreadable: "We couldn't read that file as a photo. Try a JPEG or PNG.",

  text_flagged: describeFlaggedText,
  screening_unavailable: "Couldn't check right now, try again",

  account_suspended:
    "Your account is suspended, so you can't do this. You can still read your letters.",
  account_hidden: 'While your profile is hidden, you can only reply to your pen pals.',
  messaging_paused: 'Your letters are paused while we review your account.',
  recipient_unavailable: "This member can't receive letters just now.",
  not_taking_letters: 'Not taking new letters',
  request_pending: 'Your first letter is waiting for their answer.',
  they_wrote_first: 'They wrote first. Accept their letter, then send yours as the reply.',
  request_wait: ({ retryAt }) =>
    `You can write to them again ${retryAt ? `on ${formatDay(retryAt)}` : 'later'}.`,
  connection_changed: 'This changed a moment ago. Here is how it stands now.',
  pasted_opener: 'You have sent nearly the same first letter to other people.',
  draft_limit: `You have ${limits.maxDrafts} drafts. Newer ones stay on this device until you send or discard some.`,
  note_changed:
    'This note was also changed on another device. Its new lines are added below. Check it and save again.',
  quota_exceeded: (details) =>
    `You've sent today's ${limits.freeLettersPerDay} free letters. ${describeRetry(details)}`,
  send_rate_limit: `That's ${limits.sends.count} letters in a minute. Wait a moment, then send again.`,
  edit_rate_limit: `That's ${limits.edits.count} changes in a minute. Wait a moment, then try again.`,
  post_limit: (details) => `That's ${limits.posts.count} posts in a day. ${describeRetry(details)}`,

  report_limit: (details) =>
    `That's ${limits.reports.count} reports in a day. You can still block. ${describeRetry(details)}`,
  report_reason_unavailable:
    'We have already looked into age reports from you. Please choose another reason.',
  already_appealed: 'You have already appealed this decision.',
  case_changed: 'Another moderator has already decided this case.',

  premium_required: 'This is part of Premium.',
  premium_style:
    'That style is part of Premium, so we went back to the default. Your text is unchanged.',
  purchase_invalid: "We couldn't verify that purchase. Nothing has changed.",
  purchase_owned: 'That subscription belongs to another Pen Pal Letter account.',
  store_unavailable: "We couldn't reach the App Store. We'll try again when you next open the app.",
  consent_required: 'Ideas needs your consent first.',
  ideas_limit: (details) =>
    `That's today's ${limits.ideasPerDay} requests for ideas. ${describeRetry(details)}`,
  ideas_unavailable: 'Ideas unavailable',
};

export function describeRefusal(code: RefusalCode, details: RefusalDetails = {}): string {
  const message = messagesByCode[code];
  return typeof message === 'string' ? message : message(details);
}

export function describeError(error: unknown): string {
  if (isRefusal(error)) return describeRefusal(error.code, error.details);
  if (error instanceof UnreachableError)
    return "We can't reach Pen Pal Letter. Check your connection and try again.";
  return 'Something went wrong. Please try again.';
}

/** The messages that belong beside input fields, by field name. Empty for other errors. */
export function getFieldErrors(error: unknown): Record<string, string> {
  if (!isRefusal(error)) return {};
  const { field, fieldErrors = {} } = error.details;
  return field ? { [field]: describeError(error) } : fieldErrors;
}
