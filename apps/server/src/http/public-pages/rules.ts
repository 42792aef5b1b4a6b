import { limits } from '@penpal/contract';
import type { PublicPage } from './page';

export const rulesPage: PublicPage = {
  path: '/rules',
  title: 'Community rules',
  renderBody: ({ contactLink, moderationProviderName }) => `
<p>Pen Pal Letter is a place for adults to get to know each other slowly, by letter. These rules
apply to letters, posts, profiles and photos.</p>

<h2>What we ask of you</h2>
<ol>
  <li><strong>Be ${limits.minimumAge} or over.</strong> There are no exceptions.</li>
  <li><strong>Write for friendship.</strong> This is not a dating app. Send no sexual content, and
  ask for none.</li>
  <li><strong>Be decent.</strong> No slurs, hatred, threats or harassment.</li>
  <li><strong>Take no for an answer.</strong> Nobody owes you a reply. Don't use another account to
  get around a decline, a block or a suspension.</li>
  <li><strong>Never ask for money.</strong> No scams, selling, advertising or mass mailing.</li>
  <li><strong>Be yourself.</strong> A pen name is fine. Posing as someone else is not.</li>
  <li><strong>Keep confidences.</strong> Don't publish someone's letters or personal details without
  their permission.</li>
  <li><strong>Keep to the law.</strong> Share nothing illegal.</li>
</ol>

<h2>How text is checked</h2>
<p>Before another member sees your text, it is checked automatically by ${moderationProviderName}
for slurs, harassment, threats and sexual content. If it is refused, we tell you why and you keep
your draft. Everyday swearing and writing about your own hard times are within the rules.</p>

<h2>If something is wrong</h2>
<p>You can report or block someone from their profile, a post, a request or a letter. We never tell
them who reported them. A block hides each of you from the other at once.</p>
<p>A moderator reads each report. Anything that ${limits.autoHideReporterCount} people report is
hidden until then. Moderators can hide content, remove a photo or suspend an account. If your
account is restricted, the app says so and you can appeal once. You can still read your letters,
download your data and delete your account.</p>

<h2 id="child-safety">Child safety</h2>
<p>Child sexual abuse and exploitation are forbidden here in every form, including grooming and any
sexual description or image of a child. We remove such material, suspend the account and report it
to the authorities as the law requires.</p>
<p>If you think a member is under ${limits.minimumAge}, report them for that reason. Their letters
pause at once, and the report goes to the top of the queue. Our child safety contact is
${contactLink}. If anyone is in immediate danger, call your local emergency number first.</p>`,
};
