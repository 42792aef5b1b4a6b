import { limits } from '@penpal/contract';
import type { PublicPage, ServiceFacts } from './page';

function renderSubscriptionTerms({ ideasProviderName }: ServiceFacts): string {
  const ideasTerms = `It also includes Ideas, up to ${limits.ideasPerDay} requests a day. Ideas come
    from an AI and can be wrong, so read them before you use them.`;
  return `
<h2 id="subscription">Premium subscription</h2>
<p>Premium removes the daily limit on letters and unlocks all stationery and envelopes.
${ideasProviderName ? ideasTerms : ''}</p>
<ul>
  <li>You buy it on iPhone, through the App Store, and it applies wherever you sign in. The price,
  period and any free trial are shown before you buy.</li>
  <li>Apple charges your Apple Account when you confirm, or when a free trial ends.</li>
  <li>It renews automatically for the same period, unless you cancel at least 24 hours before the
  period or trial ends.</li>
  <li>Cancel on your iPhone, under Settings, your name, Subscriptions. You keep Premium until the paid
  period ends. Deleting the app or your account does not cancel it.</li>
  <li>Apple handles refunds. A refund ends the Premium that it paid for.</li>
  <li>A subscription belongs to one Pen Pal Letter account at a time.</li>
  <li>When Premium ends, you keep every letter in the style it was sent in.</li>
  <li><a href="https://www.apple.com/legal/internet-services/itunes/dev/stdeula/">Apple's standard
  licence agreement</a> also applies to the iPhone app.</li>
</ul>`;
}

export const termsPage: PublicPage = {
  path: '/terms',
  title: 'Terms of use',
  renderBody: (facts) => `
<p>These terms are between you and ${facts.operatorName}, who runs Pen Pal Letter. By using it, you
agree to them and to the <a href="/rules">community rules</a>. The
<a href="/privacy">privacy notice</a> explains what happens to your data.</p>

<h2>Your account</h2>
<p>You must be ${limits.minimumAge} or over and give your true date of birth. The account is for you
alone, so keep your sign-in codes and links to yourself. A free account can send
${limits.freeLettersPerDay} letters a day, and read without limit.</p>

<h2>Your writing</h2>
<p>What you write stays yours. You allow us to store it, check it and show it to the people you wrote
it for. A letter's recipient may keep and print it for their own use, even after you leave. Share
only what you have the right to share.</p>
${facts.hasPurchases ? renderSubscriptionTerms(facts) : ''}

<h2>Other members</h2>
<p>We don't verify who members are or whether what they write is true, and automatic checks can miss
things. Take care with personal details, and never send money.</p>

<h2>Ending your membership</h2>
<p>You can <a href="/delete-account">delete your account</a> at any time. We don't tolerate abusive
content or behaviour, and may hide content or suspend an account that breaks the rules. You can
appeal a restriction in the app.</p>

<h2>The service</h2>
<p>We work to keep Pen Pal Letter running and your letters safe, but can't promise that it will
always be available. The service and these terms may change; this page holds the current terms.
Nothing here limits your rights under the consumer law where you live.</p>`,
};
