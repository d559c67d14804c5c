.hero,
.navbar,
.poster {
  background: var(--hero);
  color: var(--on-hero);
}

@media (min-width: 48em) {
  .navbar {
    border-start-end-radius: var(--mantine-radius-xl);
    border-end-end-radius: var(--mantine-radius-xl);
  }
}

.links {
  flex: 1;
  padding: 0 12px 8px;
  overflow-y: auto;
  scrollbar-width: thin;
  scrollbar-color: var(--outline) transparent;
}

.group {
  padding: 8px 12px 1px;
  color: var(--on-hero-quiet);
  font-size: var(--mantine-font-size-xs);
}

.link,
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  color: inherit;

  &:hover {
    background: rgb(255 255 255 / 8%);
  }

  &:focus-visible {
    outline: 2px solid var(--on-hero);
    outline-offset: -2px;
  }
}

.link {
  min-height: 30px;
  padding-inline: 12px 8px;
  border-radius: var(--mantine-radius-md);
  font-weight: 600;
  text-decoration: none;

  @media (pointer: coarse) {
    min-height: 44px;
  }

  &[aria-current] {
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 800;
  }

  &[aria-current] .waiting {
    background: var(--on-accent);
    color: var(--on-hero);
  }
}

/* On a small laptop the headings become rules and the rows close up, so that an admin's whole menu is in view. */
@media (min-width: 48em) and (max-height: 880px) and (not (pointer: coarse)) {
  .group {
    margin: 4px 12px;
    padding: 0;
    border-top: 1px solid rgb(255 255 255 / 14%);
    font-size: 0;
  }

  .link {
    min-height: clamp(24px, (100dvh - 190px) / 20, 30px);
  }
}

.account {
  margin: 4px 12px 12px;
  padding: 8px 10px;
  border-radius: var(--mantine-radius-lg);
  background: rgb(255 255 255 / 5%);
}

.brand {
  padding: 16px 16px 4px;
}

/* The browser's own bars leave a window about 620 pixels tall on a screen of 768. */
@media (min-width: 48em) and (max-height: 700px) and (not (pointer: coarse)) {
  .brand {
    padding-block: 8px 2px;
  }

  .links {
    padding-bottom: 0;
  }

  .group {
    margin-block: 2px;
  }

  .account {
    margin-block: 2px 6px;
    padding-block: 3px;
  }
}

.signIn {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
  background: var(--card);

  @media (min-width: 48em) {
    grid-template: 1fr / 5fr 6fr;
  }

  & main {
    display: flex;
    align-items: center;
    justify-content: center;
    min-width: 0;
    padding: var(--mantine-spacing-xl);
  }
}

.poster {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  margin: 12px;
  padding: var(--mantine-spacing-xl);
  border-radius: var(--mantine-radius-xl);
}

.road {
  align-self: center;
  width: min(70%, 46vh);

  @media (max-width: 47.99em) {
    display: none;
  }
}

.emergency {
  position: sticky;
  top: calc(var(--app-shell-header-offset) + 8px);
  /* Above dialogs too. */
  z-index: 260;
  padding: 12px 16px;
  border-radius: var(--mantine-radius-xl);
  background: var(--danger);
  color: var(--card);

  @media (prefers-reduced-motion: no-preference) {
    animation: alarm 1.6s ease-out infinite;
  }
}

@keyframes alarm {
  from {
    box-shadow: 0 0 0 0 var(--danger);
  }

  to {
    box-shadow: 0 0 0 16px transparent;
  }
}
