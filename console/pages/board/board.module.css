.board {
  display: grid;
  grid-template: fit-content(520px) 520px / minmax(0, 1fr);
  gap: var(--mantine-spacing-md);

  /* At a desk the list and the map fill what the headings leave of the window. */
  @media (min-width: 62em) {
    grid-template: max(420px, 100dvh - 200px) / repeat(2, minmax(0, 1fr));
  }
}

.lists {
  min-height: 0;

  /* On a phone a tab's count goes under its name, and a row's badges under its text. */
  @media (max-width: 36em) {
    & :global(.mantine-SegmentedControl-label) {
      padding-inline: 4px;
      font-size: var(--mantine-font-size-xs);
      white-space: normal;
    }

    & button {
      flex-wrap: wrap;
      row-gap: 2px;

      & > :global(.mantine-Stack-root) {
        width: 100%;
      }
    }
  }
}
