import { isRefusal, type RefusalCode } from '@penpal/contract';

const messagesByRefusalCode: Partial<Record<RefusalCode, string>> = {
  not_found: 'Nothing was found at this address. Check the link.',
  case_changed:
    'Your decision was not applied: another decision, a new report or an appeal came first. Read the case again before you decide.',
  unauthenticated: 'Your session has ended. Sign in again.',
  sign_in_expired: 'That code or link has expired or was already used. Ask for a new one.',
  code_wrong: 'That is not the code. Check the latest email and try again.',
  code_tries_spent: 'Too many wrong codes. Ask for a new one.',
  code_locked: 'Too many wrong codes today. Open the link in the email instead.',
  address_mail_limit: 'Too many emails went to this address. Try again in 15 minutes.',
  network_mail_limit: 'Too many emails were requested from this network. Try again in an hour.',
  mail_rejected: 'Mail cannot be delivered to that address. Check its spelling.',
  mail_unavailable: 'The email could not be sent. Try again in a moment.',
  body_too_large: 'That text is too long. Shorten it and try again.',
  overloaded: 'The server is busy. Try again in a moment.',
};

export function describeError(error: unknown): string {
  if (!isRefusal(error))
    return 'The server cannot be reached. Check your connection and try again.';
  const [fieldError] = Object.values(error.details.fieldErrors ?? {});
  return (
    fieldError ?? messagesByRefusalCode[error.code] ?? `The server refused this (${error.code}).`
  );
}
