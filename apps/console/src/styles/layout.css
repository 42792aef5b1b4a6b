main {
  max-width: 80rem;
  margin: 0 auto;
  padding: 20px clamp(16px, 3vw, 32px) 48px;
}

main.entry {
  max-width: 34rem;
  padding-top: min(16vh, 16vw);
}

main.entry .paper {
  padding: clamp(20px, 5vw, 36px);
}

.stack,
.section {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.section {
  gap: 8px;
}

.row,
.page-heading,
.filters,
.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.page-heading {
  justify-content: space-between;
  min-height: var(--target-size);
}

.filters {
  align-items: end;
}

.centered {
  align-self: center;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px 24px;
}

@media (width >= 60rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 31rem;
  }

  .sticky {
    position: sticky;
    top: 16px;
    align-self: start;
  }

  .filters > p {
    margin-inline-start: auto;
  }
}

.paper {
  padding: 16px;
  border-radius: 3px;
  background-color: var(--paper);
  box-shadow: var(--paper-shadow);
}

.airmail {
  background-image: repeating-linear-gradient(
    -45deg,
    var(--wax) 0 12px,
    transparent 12px 20px,
    var(--airmail) 20px 32px,
    transparent 32px 40px
  );
  background-repeat: no-repeat;
  background-size: 100% 5px;
}

.masthead {
  gap: 6px 32px;
  padding: 13px clamp(16px, 3vw, 32px) 8px;
  background-color: var(--paper);
  box-shadow: var(--paper-shadow);
  overflow-wrap: anywhere;
}

.masthead .name {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 10px;
}

.masthead nav {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
  gap: 0 20px;
}

.masthead nav a {
  color: var(--pencil);
  text-decoration: none;
}

.masthead nav a:hover,
.masthead nav a[aria-current] {
  color: var(--ink);
  box-shadow: inset 0 -2px var(--wax);
}

.placeholder {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 16px;
  text-align: center;
}

.divided {
  padding-block: 0;
  list-style: none;
}

.divided > * {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding-block: 14px;
}

.divided > * + * {
  border-top: 1px solid var(--rule);
}

@media (width < 45rem) {
  .filters .field {
    flex-grow: 1;
  }

  .filters > p {
    flex-basis: 100%;
  }

  .wide-only {
    display: none;
  }
}
