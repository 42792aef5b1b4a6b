:focus-visible {
  outline: 2px solid var(--airmail);
  outline-offset: 2px;
}

a {
  display: inline-block;
  align-content: center;
  min-width: var(--target-size);
  min-height: var(--target-size);
  color: var(--airmail);
  font-weight: 600;
  text-underline-offset: 3px;
  overflow-wrap: anywhere;
}

button,
select,
form input {
  min-height: var(--target-size);
  padding: 0.25em 14px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: var(--paper);
  color: inherit;
  font: inherit;
}

button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  font-weight: 600;
  cursor: pointer;
}

button:not(.quiet):hover {
  box-shadow: inset 0 0 0 1px currentcolor;
}

button:active,
button[aria-disabled='true'] {
  opacity: 0.65;
}

button.primary {
  border-color: var(--wax);
  background: var(--wax);
  color: var(--paper);
}

button.quiet:hover {
  text-decoration: underline;
}

button.quiet {
  padding: 0;
  border-color: transparent;
  background: none;
}

form {
  max-width: 36rem;
}

form input {
  flex: 1 1 12rem;
  min-width: 0;
}

form input[aria-invalid='true'] {
  border-color: var(--wax);
}

kbd {
  flex: none;
  min-width: 1.25rem;
  padding-top: 2px;
  border: 1px solid color-mix(in srgb, currentcolor 40%, transparent);
  border-radius: 3px;
  font: 0.8125rem/1.25 var(--font-postmark);
  text-align: center;
  text-transform: uppercase;
}

@media (hover: none) {
  kbd {
    display: none;
  }
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  min-width: 0;
  gap: 4px;
}

.field label,
legend {
  padding: 0;
  font-weight: 600;
}

.choice {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: var(--target-size);
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  accent-color: var(--airmail);
}
