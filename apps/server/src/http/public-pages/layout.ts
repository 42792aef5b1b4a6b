import type { PublicPage, ServiceFacts } from './page';

export const fontFaces = [
  { family: 'fraunces', weight: 600 },
  { family: 'literata', weight: 400 },
  { family: 'literata', weight: 600 },
].map(({ family, weight }) => {
  const fileName = `${family}-latin-${weight}-normal.woff2`;
  const modulePath = `@fontsource/${family}/files/${fileName}`;
  return { family, weight, url: `/fonts/${fileName}`, modulePath };
});

const fontFaceRules = fontFaces.map(
  ({ family, weight, url }) =>
    `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${url}); }`,
);

const styleSheet = `
${fontFaceRules.join('\n')}
:root {
  color-scheme: light dark;
  --desk: #EDE6D8; --paper: #FBF8F1; --ink: #1F2A3C; --pencil: #5F594F; --wax: #9A2F28; --airmail: #2C5680;
}
@media (prefers-color-scheme: dark) {
  :root {
    --desk: #16181D; --paper: #24272E; --ink: #ECE5D6; --pencil: #B3AC9E; --wax: #E59A8C; --airmail: #9DBFE3;
  }
}
body {
  max-width: 45rem; margin: 0 auto; padding: 0.5rem 16px 2rem; overflow-wrap: anywhere;
  background: var(--desk); color: var(--ink); font: 1.0625rem/1.62 literata, Georgia, serif;
}
main {
  padding: clamp(20px, 6vw, 56px); border-radius: 3px;
  background: repeating-linear-gradient(135deg, var(--wax) 0 14px, transparent 0 24px,
    var(--airmail) 0 38px, transparent 0 48px) top / 100% 6px no-repeat var(--paper);
  box-shadow: 0 1px 2px rgba(46, 35, 16, 0.14), 0 5px 14px rgba(46, 35, 16, 0.08);
}
h1, h2, header a { font-family: fraunces, Georgia, serif; font-weight: 600; line-height: 1.25; }
h1 { margin: 0.5rem 0 1rem; font-size: clamp(1.3rem, 8.5vw, 2.375rem); }
h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; }
p, ul, ol { margin: 0.75rem 0; }
ul, ol { padding-left: 1.25rem; }
li { margin: 0.5rem 0; }
li::marker { color: var(--wax); }
strong { font-weight: 600; }
a { color: var(--airmail); text-underline-offset: 0.15em; }
header a, nav a { display: inline-flex; align-items: center; min-height: 44px; }
header a { margin-bottom: 0.5rem; color: var(--wax); font-size: 1.1875rem; text-decoration: none; }
footer { margin-top: 1rem; color: var(--pencil); font-size: 0.9375rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; }
nav a[aria-current="page"] { color: var(--ink); text-decoration: none; }`;

export function renderPage(page: PublicPage, pages: PublicPage[], facts: ServiceFacts): string {
  const links = pages.map(
    ({ path, title }) =>
      `<a href="${path}" aria-current="${path === page.path ? 'page' : 'false'}">${title}</a>`,
  );
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${page.title} · Pen Pal Letter</title>
  <style>${styleSheet}</style>
</head>
<body>
  <header><a href="/">Pen Pal Letter</a></header>
  <main><h1>${page.title}</h1>${page.renderBody(facts)}</main>
  <footer>
    <nav aria-label="About Pen Pal Letter">${links.join('')}</nav>
    <p>Run by ${facts.operatorName}. Write to us at ${facts.contactLink}.</p>
  </footer>
</body>
</html>`;
}
