import { renderList, type PublicPage } from './page';

const subscriptionWarning = `
<h2>Cancel Premium first</h2>
<p>Deleting your account does not stop App Store billing. Cancel on your iPhone, under Settings,
your name, Subscriptions.</p>`;

export const deleteAccountPage: PublicPage = {
  path: '/delete-account',
  title: 'Delete your account',
  renderBody: ({ contactLink, hasPurchases }) => `
<p>You can delete your Pen Pal Letter account at any time, even while it is restricted. A browser is
enough; you don't need the phone app.</p>
<ol>
  <li><a href="/settings">Open Pen Pal Letter</a> and sign in with your email address.</li>
  <li>Go to <strong>Settings</strong>. To keep your letters, download your data first.</li>
  <li>Choose <strong>Delete account</strong> and confirm.</li>
</ol>
<p>It happens at once and can't be undone. If you can't sign in, write to ${contactLink}.</p>
${hasPurchases ? subscriptionWarning : ''}

<h2>What is deleted</h2>
<p>Your account, with its email address and date of birth; your profile, photo, posts, drafts and
private notes; requests that are still waiting, to you or from you; and your sign-ins and
notification tokens on every device.</p>

<h2>What stays</h2>
${renderList([
  `Your other letters stay with the people you exchanged them with, from “Former member”. They are
  deleted once you have both left.`,
  "Other members' private notes about you, and their drafts to you, stay with them.",
  'A copy of anything that was reported stays until 90 days after its case is closed.',
  `If you leave while suspended, or while a report about you is under review, we keep a one-way
  fingerprint of your sign-in until that ends, so that a restriction applies to a new account too.
  We do the same while a report by you is open, and for 90 days after one about someone's age is
  dismissed.`,
  "The log of moderators' decisions stays. It holds none of your writing.",
  hasPurchases &&
    'App Store purchase records stay, so that you can restore a subscription to a new account.',
  'The record of a sign-in email, with its address, is deleted about a day after it was sent.',
  'Backups hold earlier data until they are replaced.',
])}`,
};
