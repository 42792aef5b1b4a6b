import { formatDistance } from 'date-fns';
import escapeHtml from 'escape-html';
import type { WaitingLetter } from '../../samples/waiting-letters';
import type { ReceivedMail } from '../mail-inbox';

const maxShownMailCount = 5;

function renderMail(mail: ReceivedMail, now: Date): string {
  const age = formatDistance(mail.receivedAt, now, { addSuffix: true });
  const link = mail.link
    ? `<a class="button" href="${escapeHtml(mail.link)}" target="_blank">Open the link</a>`
    : '';
  return `<article class="paper">
    <p class="postmark">${age}</p>
    <h3>${escapeHtml(mail.to)}</h3>
    <div class="row"><span class="code">${escapeHtml(mail.code ?? '')}</span>${link}</div>
    <details>
      <summary>${escapeHtml(mail.subject)}</summary>
      <p class="prose mail-text">${escapeHtml(mail.text)}</p>
    </details>
  </article>`;
}

function renderAnswerButton(letter: WaitingLetter, now: Date): string {
  if (letter.arrivesAt > now) {
    return `<p class="hint">In the post. It arrives in ${formatDistance(letter.arrivesAt, now)}.</p>`;
  }
  const verb = letter.isRequest ? 'Accept and answer' : 'Answer';
  return `<button class="button primary" data-letter-id="${letter.id}">
    ${verb} as ${escapeHtml(letter.sample.name)}
  </button>`;
}

function renderWaitingLetter(letter: WaitingLetter, now: Date): string {
  return `<article class="paper">
    <p class="postmark">${letter.isRequest ? 'Request' : 'Letter'}</p>
    <h3><bdi>${escapeHtml(letter.senderName)}</bdi> to ${escapeHtml(letter.sample.name)}</h3>
    <p class="prose excerpt" dir="auto">${escapeHtml(letter.body)}</p>
    ${renderAnswerButton(letter, now)}
  </article>`;
}

/** The part of the page that the browser polls for. */
export function renderActivity(mails: ReceivedMail[], letters: WaitingLetter[], now: Date): string {
  const mailHtml = mails
    .slice(0, maxShownMailCount)
    .map((mail) => renderMail(mail, now))
    .join('');
  const letterHtml = letters.map((letter) => renderWaitingLetter(letter, now)).join('');
  return `<section aria-labelledby="mail-heading">
    <h2 id="mail-heading">Mail</h2>
    ${mailHtml || '<p class="empty">No mail yet. Ask to sign in, and the code appears here.</p>'}
  </section>
  <section aria-labelledby="letters-heading">
    <h2 id="letters-heading">Waiting for an answer</h2>
    ${letterHtml || '<p class="empty">Write to a sample member, and your letter appears here.</p>'}
  </section>`;
}
