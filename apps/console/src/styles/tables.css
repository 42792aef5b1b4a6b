.table-frame {
  padding: 0;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  height: var(--target-size);
  padding: 0 16px;
  text-align: start;
}

tbody tr {
  position: relative;
  border-top: 1px solid var(--rule);
}

tbody tr:hover,
tbody tr:focus-within {
  background: color-mix(in srgb, var(--desk) 50%, var(--paper));
}

.row-link {
  min-height: 0;
  color: inherit;
  text-decoration: none;
}

/* Makes the whole row the link's target. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

td {
  overflow-wrap: anywhere;
}

@media (width >= 45rem) {
  td :is(time, .badge) {
    white-space: nowrap;
  }

  tr:has(.row-link) td {
    padding-block: 6px;
  }
}

/* On a narrow screen, each row wraps as a line of facts. */
@media (width < 45rem) {
  thead {
    display: none;
  }

  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 4px 12px;
    padding: 12px 16px;
  }

  td {
    height: auto;
    padding: 0;
  }

  td:first-child {
    flex-basis: 100%;
  }

  td[data-label] {
    flex-basis: 100%;
  }

  td[data-label]::before {
    content: attr(data-label) ': ';
    color: var(--pencil);
  }

  td:empty {
    display: none;
  }
}
