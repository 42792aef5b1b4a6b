import { limits } from '@penpal/contract';
import { renderList, type PublicPage, type ServiceFacts } from './page';

function renderStoredData({ hasAppleSignIn, hasPurchases, hasPush }: ServiceFacts): string {
  return renderList([
    `<strong>Your account:</strong> your email address, to sign you in; your date of birth, to check
    that you are ${limits.minimumAge} or over and to apply members' age preferences; your time zone,
    to know when your day ends; and when you were last active, to keep absent members out of picks.`,
    hasAppleSignIn &&
      `<strong>Sign in with Apple</strong>, if you use it: Apple's identifier for you, and a token
      with which we end that link when you leave.`,
    `<strong>Your profile and settings</strong>, to introduce you to others. We remove location and
    all other metadata from your photo.`,
    `<strong>Your writing:</strong> letters, posts, drafts and private notes, to deliver them and keep
    them on all your devices. They are stored on our servers, and are not end-to-end encrypted.`,
    `<strong>Safety records:</strong> blocks, reports, appeals, moderators' decisions and the results
    of automatic checks. When a check refuses some text, its record holds the reason, not the text.`,
    hasPurchases &&
      '<strong>Purchases:</strong> your plan and its dates. We never see your payment details.',
    hasPush &&
      '<strong>A notification token</strong> for each phone where you allow notifications.',
    '<strong>A one-way fingerprint of your IP address</strong>, for up to two hours, to limit abuse of sign-in.',
  ]);
}

function renderRecipients(facts: ServiceFacts): string {
  return renderList([
    `<strong>${facts.moderationProviderName}</strong> receives each letter, post and piece of profile
    text, to check it against the <a href="/rules">community rules</a>. It gets the text alone, with
    no account details. You agree to this when you set up your profile.`,
    facts.ideasProviderName &&
      `<strong>${facts.ideasProviderName}</strong> provides Ideas, the AI assistant. If you consent and
      ask for ideas, it receives your draft and the recipient's interests and bio. In the same way,
      your interests and bio may be sent when someone writes to you. You can withdraw your consent in
      Settings.`,
    facts.hasPush &&
      '<strong>Apple or Google</strong> delivers notifications. They hold no name and no letter text.',
    facts.hasPurchases && '<strong>Apple</strong> handles payment for Premium.',
    '<strong>Our hosting and email providers</strong> store our data and deliver sign-in emails.',
    '<strong>Authorities</strong> receive data where the law requires it.',
  ]);
}

export const privacyPage: PublicPage = {
  path: '/privacy',
  title: 'Privacy notice',
  renderBody: (facts) => `
<p>${facts.operatorName} runs Pen Pal Letter and is responsible for your data. We use it to provide
the service and keep it safe. The app has no advertising and no tracking, and we don't sell data.</p>

<h2>What we keep, and why</h2>
${renderStoredData(facts)}

<h2>Who sees what</h2>
<p>Signed-in members can see your profile and posts. A letter is shown to you and its recipient.
Other members never see your email address, date of birth, time zone, last activity, or whether you
have read a letter.</p>
<p>Moderators can look up an account and its safety records. They see a letter only if its recipient
reports it, and each look is logged. Drafts and private notes are shown to nobody but you.</p>
<p>Our own server also compares each first letter with its sender's other recent first letters, to
label copies, and looks in early letters for links, contact details and payment details, to caution
the reader.</p>

<h2>Who else receives data</h2>
${renderRecipients(facts)}

<h2>On your device</h2>
<p>The app keeps your drafts and what you recently read, so that it works offline. In a browser, one
cookie keeps you signed in. Signing out removes all of these.</p>

<h2>How long we keep it</h2>
<p>We keep your data until you <a href="/delete-account">delete your account</a>; that page lists
what stays afterwards. If you give an age under ${limits.minimumAge}, we delete the account at once
and keep a one-way fingerprint of the sign-in for a day.</p>

<h2>Your choices</h2>
<p>In Settings you can correct your profile, download your data and delete your account. To object
to a use of your data, or to ask anything else, write to ${facts.contactLink}. You may also complain
to the data protection authority where you live.</p>`,
};
