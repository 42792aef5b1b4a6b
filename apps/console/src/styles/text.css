h1 {
  font: 600 clamp(1.25rem, 8vw, 1.75rem) / 1.3 var(--font-heading);
  overflow-wrap: anywhere;
}

h1:focus-visible {
  outline: none;
}

h2,
th,
.postmark {
  color: var(--pencil);
  font: 0.8125rem/1.4 var(--font-postmark);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

strong {
  font-weight: 600;
}

time {
  display: inline-block;
}

dl {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 32px;
}

dt,
.muted,
.caption {
  color: var(--pencil);
}

dt,
.caption {
  font-size: 0.875rem;
}

.name {
  font: 600 1.1875rem/1.4 var(--font-heading);
  overflow-wrap: anywhere;
}

.id {
  font-family: var(--font-postmark);
  font-weight: 400;
}

/* Each paragraph sets its own direction, and stacked marks cannot cover the controls. */
.member-text {
  font: 1rem/1.6 var(--font-letter);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
  overflow: hidden;
}

.member-text.letter {
  max-width: 64ch;
  font-size: 1.125rem;
}

.error {
  scroll-margin: 16px;
  color: var(--wax);
  font-weight: 600;
}

.badges {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 4px;
}

.badge {
  padding: 1px 8px;
  border: 1px solid var(--outline);
  border-radius: 3px;
  font-size: 0.875rem;
}

.badge.warning {
  border-color: var(--wax);
  color: var(--wax);
}

.badge.urgent {
  border-color: var(--wax);
  background: var(--wax);
  color: var(--paper);
  font-weight: 600;
}
