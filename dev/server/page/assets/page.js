/* global document, location */
const pollIntervalMs = 1500;
const statusDurationMs = 8000;
const activityElement = document.querySelector('#activity');
const statusElement = document.querySelector('#status');
let statusTimer;
let shownActivityHtml;

function showStatus(message) {
  statusElement.textContent = message;
  clearTimeout(statusTimer);
  statusTimer = setTimeout(() => statusElement.replaceChildren(), statusDurationMs);
}

function showConnectionError() {
  showStatus('The dev server is not answering. Check the terminal that runs it.');
}

async function sendRequest(path, options) {
  const response = await fetch(path, options);
  if (!response.ok) throw new Error(`${path} failed with HTTP status ${response.status}`);
  return response;
}

async function postJson(path, body) {
  const headers = { 'content-type': 'application/json' };
  const response = await sendRequest(path, { method: 'POST', headers, body: JSON.stringify(body) });
  return response.json();
}

async function refreshActivity() {
  const response = await sendRequest('/dev/activity');
  const html = await response.text();
  // Replacing unchanged content would lose the focus and the text selection.
  if (html !== shownActivityHtml) activityElement.innerHTML = html;
  shownActivityHtml = html;
}

async function signIn(email) {
  const { attemptId, link } = await postJson('/dev/sign-in-links', { email });
  // The app spends a link without asking if this key says that it requested the link itself.
  const storedAttempt = { attempt: { attemptId, email }, expiresAt: Date.now() + 60_000 };
  localStorage.setItem('session/sign-in-attempt', JSON.stringify(storedAttempt));
  const { pathname, hash } = new URL(link);
  location.assign(pathname + hash);
}

async function answerLetter(letterId) {
  const { message } = await postJson('/dev/answers', { letterId });
  showStatus(message);
  await refreshActivity();
}

document.addEventListener('click', (event) => {
  const { email, letterId } = event.target.dataset;
  if (email) signIn(email).catch(showConnectionError);
  if (letterId) answerLetter(letterId).catch(showConnectionError);
});

function pollActivity() {
  if (!document.hidden) refreshActivity().catch(showConnectionError);
}

pollActivity();
setInterval(pollActivity, pollIntervalMs);
document.addEventListener('visibilitychange', pollActivity);
