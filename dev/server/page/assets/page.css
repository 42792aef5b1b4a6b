@import url(theme.css);

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 68rem;
  margin: 0 auto;
  padding: clamp(16px, 4vw, 40px) 16px 80px;
  background: var(--desk);
  color: var(--ink);
  font:
    1.0625rem/1.4 'Source Sans 3',
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3 {
  font-family: Fraunces, serif;
  font-weight: 600;
  line-height: 1.2;
}
h1 {
  font-size: clamp(1.5rem, 12vw, 2.375rem);
}
h2 {
  margin-top: 2.25rem;
  font-size: clamp(1.25rem, 8vw, 1.5rem);
}
h3 {
  font-size: 1.1875rem;
}
section {
  display: grid;
  gap: 0.875rem;
  align-content: start;
}
ol {
  margin: 0.25rem 0 0.5rem;
  padding-left: 1.4rem;
}
li::marker {
  color: var(--wax);
}
strong {
  color: var(--ink);
  font-weight: 600;
  user-select: all;
}
summary {
  padding: 0.65rem 0;
  color: var(--pencil);
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--airmail);
  outline-offset: 2px;
}

.paper {
  display: flex;
  flex-direction: column;
  gap: 0.5rem;
  padding: 18px 20px;
  border-radius: 3px;
  background: var(--paper);
  box-shadow: var(--paper-shadow);
}
header.paper {
  padding: clamp(20px, 5vw, 40px);
  background: var(--airmail-stripes) top / 100% 6px no-repeat var(--paper);
}
.postmark {
  color: var(--pencil);
  font:
    0.8125rem/1.4 'Courier Prime',
    monospace;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.prose {
  font:
    1rem/1.7 Literata,
    serif;
}
.hint {
  flex: 1;
  color: var(--pencil);
  font-size: 0.9375rem;
}
.empty {
  padding: 28px 20px;
  border: 1px dashed var(--outline);
  border-radius: 3px;
  color: var(--pencil);
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  align-items: center;
}
.code {
  margin-right: auto;
  color: var(--wax);
  font:
    clamp(1.5rem, 10vw, 2rem) / 1 'Courier Prime',
    monospace;
  letter-spacing: 0.1em;
  user-select: all;
}
.mail-text {
  white-space: pre-wrap;
}
.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.samples {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr));
  gap: 0.875rem;
  padding: 0;
}

.button {
  min-height: 44px;
  padding: 10px 18px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: none;
  color: var(--ink);
  font:
    600 1rem/1.4 'Source Sans 3',
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  border-color: var(--wax);
  background: var(--wax);
  color: var(--paper);
}
.button:hover {
  border-color: var(--ink);
}
.button:active {
  opacity: 0.7;
}

#activity {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  column-gap: 0.875rem;
}
#status:not(:empty) {
  position: fixed;
  inset: auto 1rem 1rem;
  width: fit-content;
  margin: auto;
  padding: 0.75rem 1.25rem;
  border-radius: 6px;
  background: var(--ink);
  color: var(--paper);
}
