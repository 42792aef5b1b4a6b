/** Each expected "no", with the kind that the HTTP layer maps to a status. */
export const refusalKinds = {
  invalid_input: 'invalid',
  body_too_large: 'too_large',
  not_found: 'not_found',
  id_conflict: 'conflict',
  feature_off: 'not_found',
  overloaded: 'unavailable',

  unauthenticated: 'unauthenticated',
  session_ended: 'unauthenticated',
  sign_in_expired: 'invalid',
  code_wrong: 'invalid',
  code_tries_spent: 'rate_limited',
  code_locked: 'rate_limited',
  address_mail_limit: 'rate_limited',
  network_mail_limit: 'rate_limited',
  mail_rejected: 'invalid',
  mail_unavailable: 'unavailable',
  apple_token_invalid: 'invalid',
  apple_unavailable: 'unavailable',

  underage: 'forbidden',
  birth_date_required: 'forbidden',
  birth_date_locked: 'conflict',
  profile_required: 'forbidden',
  photo_too_large: 'too_large',
  photo_too_many_pixels: 'too_large',
  photo_heic: 'invalid',
  photo_unreadable: 'invalid',

  text_flagged: 'unprocessable',
  screening_unavailable: 'unavailable',

  account_suspended: 'forbidden',
  account_hidden: 'forbidden',
  messaging_paused: 'forbidden',
  recipient_unavailable: 'forbidden',
  not_taking_letters: 'forbidden',
  request_pending: 'conflict',
  they_wrote_first: 'conflict',
  request_wait: 'forbidden',
  connection_changed: 'conflict',
  pasted_opener: 'conflict',
  draft_limit: 'conflict',
  note_changed: 'conflict',
  quota_exceeded: 'payment_required',
  send_rate_limit: 'rate_limited',
  edit_rate_limit: 'rate_limited',
  post_limit: 'rate_limited',

  report_limit: 'rate_limited',
  report_reason_unavailable: 'forbidden',
  already_appealed: 'conflict',
  case_changed: 'conflict',

  premium_required: 'payment_required',
  premium_style: 'payment_required',
  purchase_invalid: 'invalid',
  purchase_owned: 'conflict',
  store_unavailable: 'unavailable',
  consent_required: 'forbidden',
  ideas_limit: 'rate_limited',
  ideas_unavailable: 'unavailable',
} as const;

export type RefusalCode = keyof typeof refusalKinds;
export type RefusalKind = (typeof refusalKinds)[RefusalCode];

export type ScreeningCategory = 'hate' | 'harassment' | 'threat' | 'sexual';

export interface RefusalDetails {
  /** `invalid_input`: a message for each bad field. */
  fieldErrors?: Record<string, string>;
  /** `text_flagged`: the input field that was flagged, and why. */
  field?: string;
  categories?: ScreeningCategory[];
  /** Waits, quotas and rate limits: when the action is possible again, as ISO 8601. */
  retryAt?: string;
}

export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}
