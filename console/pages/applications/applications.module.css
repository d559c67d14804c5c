.papers {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  align-items: start;
}

/* The fields stay in view beside whichever photo is being read. */
@media (min-width: 62em) {
  .papers:has(.identity) {
    grid-template-columns: minmax(0, 1fr) 300px;
  }

  .identity {
    position: sticky;
    top: var(--mantine-spacing-md);
  }
}
