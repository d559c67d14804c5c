.board {
  display: grid;
  grid-template: 520px 520px / minmax(0, 1fr);
  gap: var(--mantine-spacing-md);

  /* At a desk the list and the map fill what the headings leave of the window. */
  @media (min-width: 62em) {
    grid-template: max(420px, 100dvh - 200px) / repeat(2, minmax(0, 1fr));
  }
}
