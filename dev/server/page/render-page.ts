import { countries, getCatalogueName, interests } from '@penpal/contract';
import escapeHtml from 'escape-html';
import { correspondences } from '../../samples/correspondences';
import { sampleModeratorEmail } from '../../samples/reports';
import { getSampleEmail, hasPremiumStyle, type SampleMember } from '../../samples/sample-member';

function hasLetters({ handle }: SampleMember): boolean {
  return correspondences.some(({ requester, recipient }) =>
    [requester, recipient].includes(handle),
  );
}

function renderSample(sample: SampleMember): string {
  const name = escapeHtml(sample.name);
  const country = escapeHtml(getCatalogueName(countries, sample.country));
  const interestNames = sample.interests.map((id) => getCatalogueName(interests, id));
  return `<li class="paper">
    <p class="postmark">${country}${hasPremiumStyle(sample) ? ' · Premium' : ''}</p>
    <h3>${name}</h3>
    <p class="hint">${escapeHtml(interestNames.join(', '))}</p>
    <button class="button" data-email="${getSampleEmail(sample.handle)}">Sign in as ${name}</button>
  </li>`;
}

export function renderPage(samples: SampleMember[], activityHtml: string): string {
  const correspondents = samples.filter(hasLetters);
  const otherSamples = samples.filter((sample) => !hasLetters(sample));
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Dev page · Pen Pal Letter</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/dev/assets/page.css">
  <script type="module" src="/dev/assets/page.js"></script>
</head>
<body>
  <header class="paper">
    <p class="postmark">Pen Pal Letter</p>
    <h1>Dev page</h1>
    <ol class="prose">
      <li>Open the app and sign up with any email address. The code arrives on this page.</li>
      <li>Write to one of today's picks. Everyone marked “(sample)” is fictional.</li>
      <li>Come back and have them answer. Their letter will be in your Mailbox.</li>
    </ol>
    <div class="row">
      <a class="button primary" href="/" target="_blank">Open the app</a>
      <a class="button" href="/console" target="_blank">Open the console</a>
    </div>
    <p class="hint">
      Sign in to the moderation console as <strong>${sampleModeratorEmail}</strong>.
      Its code arrives here too.
    </p>
  </header>
  <main>
    <div id="activity">${activityHtml}</div>
    <section aria-labelledby="correspondents-heading">
      <h2 id="correspondents-heading">Sample members with letters to read</h2>
      <p class="hint">A browser holds one sign-in. To be two people at once, use a private window.</p>
      <ul class="samples">${correspondents.map(renderSample).join('')}</ul>
    </section>
    <section aria-labelledby="samples-heading">
      <h2 id="samples-heading">More sample members</h2>
      <ul class="samples">${otherSamples.map(renderSample).join('')}</ul>
    </section>
    <p id="status" role="status"></p>
  </main>
</body>
</html>`;
}
