.panel {
  min-width: 0;
  padding: var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-xl);
  background: var(--card);
  box-shadow: var(--lift);
}

.facts {
  margin: 0;
}

.fact {
  display: flex;
  justify-content: space-between;
  gap: var(--mantine-spacing-lg);
  padding-block: 8px;

  & + & {
    border-top: 1px dashed var(--track);
  }

  & dt {
    flex-shrink: 0;
    max-width: 70%;
    color: var(--quiet);
  }

  & dd {
    margin: 0;
    font-weight: 600;
    text-align: end;
    overflow-wrap: anywhere;
  }
}

.userText {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

/* A narrow table scrolls sideways, and splits only a word that is too long for any column. */
td .userText {
  display: inline-block;
  max-width: 44ch;
  overflow-wrap: break-word;
  vertical-align: top;
  text-align: -webkit-match-parent;
  text-align: match-parent;
  text-decoration: inherit;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 8px;

  & > * {
    flex: 1 1 140px;
    min-width: 0;
  }

  & > :has([type='search']) {
    flex-basis: 270px;
  }

  & select {
    text-overflow: ellipsis;
  }
}

.dot {
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: currentColor;
}

.photo {
  display: grid;
  place-items: center;
  width: 100%;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--fill);
}

button.photo {
  cursor: zoom-in;
}

.listRow {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 10px;
  border-radius: var(--mantine-radius-lg);
  outline-offset: -2px;
  text-align: start;

  &:hover {
    background: var(--fill);
  }
}
