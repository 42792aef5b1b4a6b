import type { Caution } from '@penpal/contract';
import { countrySpecs, isValidIBAN } from 'ibantools';
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/max';
import { LinkifyIt } from 'linkify-it';

// With every top-level domain, a missing space as in "home.Love" would count as a link.
const linkFinder = new LinkifyIt({ fuzzyLink: true }).tlds(
  ['app', 'club', 'online', 'site', 'top', 'vip', 'xyz'],
  true,
);

/** A sentence that starts right after a full stop, as in "at home.It rained". */
const missingSpacePattern = /^\p{L}+\.(?!Com$|Net$|Org$)\p{Lu}\p{Ll}+$/u;

/** With a path after it, any top-level domain makes a link. */
const linkWithPathPattern = /[\da-z]{2}\.[a-z]{2,12}\/\w/;

/** Year ranges and dates, which are valid phone numbers in some countries. */
const datePattern =
  /^\(?(?:(?:1\d|20)\d\d ?[-–/] ?(?:1\d|20)\d\d|\d\d?[./-]\d\d?[./-]\d{4}|\d{4}-\d\d-\d\d)$/;

/** Bounds the phone number search, which parses each group of digits. */
const maxDigitGroupCount = 300;

const ibanStartPattern = /\b([a-z]{2})\d\d/gi;

const paymentPatterns = [
  /\b(?:western union|moneygram|paypal|venmo|zelle|cash ?app|revolut|wire transfer|bank transfer)\b/i,
  /\b(?:(?:account|routing|card) number|sort code|swift code|wallet address)\b/i,
  /\b(?:buy|send|get) (?:me |us )(?:\S+ ){0,4}gift ?cards?\b/i,
  // A payment card, then Ethereum, Bitcoin and Tron addresses.
  /\b[3-6]\d{3}(?:[ -]?\d{4}){3}\b/,
  /\b(?:0x[\da-fA-F]{40}|bc1[\da-z]{25,60}|[13T](?=\w*\d)[1-9A-HJ-NP-Za-km-z]{25,34})\b/,
];

const handlePatterns = [
  /\b(?:whats ?app|wechat|viber|kakaotalk|snapchat)\b/i,
  /(?:^|[\s(:])@[a-z]\w{2,}/i,
  // These names are also ordinary words or common topics, so they need an invitation beside them.
  /\b(?:me|us|chat|talk|i'm|i am) (?:on|via) (?:telegram|signal|line|kik|skype|discord|insta(?:gram)?)\b/i,
  /\b(?:telegram|signal|line|kik|skype|discord|insta(?:gram)?) (?:id|handle|username)\b/i,
  /\b(?:telegram|signal|line|kik|skype|discord|insta(?:gram)?) ?(?::|is) ?\w+[_.\d]\w/i,
];

function hasIban(text: string): boolean {
  return [...text.matchAll(ibanStartPattern)].some(({ index, 1: country = '' }) => {
    const ibanLength = countrySpecs[country.toUpperCase()]?.chars ?? 0;
    const compactText = text.slice(index, index + 2 * ibanLength).replace(/[\s-]/g, '');
    return isValidIBAN(compactText.slice(0, ibanLength).toUpperCase());
  });
}

function hasPhoneNumber(text: string, senderCountry: string): boolean {
  // Past the bound the letter draws the caution, so that padding cannot hide a number.
  const digitGroups = text.match(/\p{Nd}+/gu) ?? [];
  if (digitGroups.length > maxDigitGroupCount) return true;

  const defaultCountry = isSupportedCountry(senderCountry) ? senderCountry : undefined;
  return findPhoneNumbersInText(text, { defaultCountry }).some(
    ({ startsAt, endsAt }) => !datePattern.test(text.slice(startsAt, endsAt)),
  );
}

/** Finds what scammers put in early letters. `senderCountry` resolves national phone numbers. */
export function findCautions(body: string, senderCountry: string): Caution[] {
  const text = body
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('’', "'");
  const links = (linkFinder.match(text) ?? []).filter(
    (link) => !missingSpacePattern.test(link.raw),
  );
  const hasWebLink = links.some((link) => link.schema !== 'mailto:');
  const hasEmailAddress = links.some((link) => link.schema === 'mailto:');

  const cautions: Caution[] = [];
  if (hasIban(text) || paymentPatterns.some((pattern) => pattern.test(text)))
    cautions.push('payment');
  if (hasWebLink || linkWithPathPattern.test(text)) cautions.push('link');
  if (hasPhoneNumber(text, senderCountry)) cautions.push('phone');
  if (hasEmailAddress || handlePatterns.some((pattern) => pattern.test(text)))
    cautions.push('handle');
  return cautions;
}
