.state-open {
  color: var(--ink);
}

.state-appealed {
  color: var(--airmail);
}

.state-actioned {
  color: var(--wax);
}

.state-dismissed {
  color: var(--moss);
}

.last-decision {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: var(--target-size);
  column-gap: 16px;
  padding-inline: 16px;
  border: 1px solid var(--moss);
  border-radius: 3px;
  color: var(--moss);
  font-weight: 600;
  overflow-wrap: anywhere;
}

.last-decision p {
  padding-block: 8px;
}

/* Not display: none, because a live region must exist before its text does. */
.last-decision:empty {
  position: absolute;
  padding: 0;
  border: 0;
}

.sheet {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 24px;
  padding: clamp(16px, 3vw, 28px);
}

.sheet > .stack {
  flex: 1 1 18rem;
}

.author {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 20px 40px;
  padding-block: 10px;
  overflow-wrap: anywhere;
}

/* Keeps the name on the facts' baseline, with the rest of its target below. */
.author a {
  display: block;
  margin-bottom: -21px;
  padding-bottom: 21px;
}

.author dl {
  flex: 1 1 40rem;
}

/* A perforated stamp: the padding shows a row of punched holes along each edge. */
.stamp {
  width: 168px;
  height: 168px;
  padding: 10px;
  background: radial-gradient(circle, var(--paper) 3.5px, var(--rule) 4px) -6px -6px / 12px 12px;
}

.reasons {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 100%), 1fr));
  min-width: 0;
  padding: 0;
  border: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions button {
  flex: 1 1 auto;
}

.actions.enforcement button {
  border-color: var(--wax);
  color: var(--wax);
}
