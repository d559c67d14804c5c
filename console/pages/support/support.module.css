.desk {
  --height: max(480px, 100dvh - 150px);
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  align-items: start;
}

.queue {
  max-height: 360px;
}

.conversation {
  height: var(--height);
}

@media (min-width: 75em) {
  .desk {
    grid-template-columns: minmax(250px, 2fr) minmax(0, 5fr) minmax(280px, 2.4fr);
  }

  .queue,
  .conversation,
  .wide {
    position: sticky;
    top: var(--mantine-spacing-md);
    height: var(--height);
    max-height: none;
  }

  .wide {
    grid-column: span 2;
  }
}

/* The list under the tabs gives way when room is short, and the tabs do not. */
.tabs {
  flex-shrink: 0;
}

.queue .segment {
  padding-inline: 6px;
}

.scrolls {
  flex: 1;
  overflow-y: auto;

  & > * {
    flex-shrink: 0;
  }
}

.row {
  display: grid;
  justify-items: start;
  gap: 4px;
  padding: 10px 12px;
  border: 2px solid transparent;
  border-radius: var(--mantine-radius-lg);
  background: var(--inset);
  text-align: start;

  &:hover {
    border-color: var(--track);
  }

  &[aria-current='true'] {
    border-color: var(--accent);
  }
}

.head {
  padding-bottom: var(--mantine-spacing-xs);
  border-bottom: 1px dashed var(--track);
}

/* Reversed, so that it opens on the newest message and stays there. */
.log {
  flex: 1;
  display: flex;
  flex-direction: column-reverse;
  overflow-y: auto;
}

.messages {
  display: grid;
  gap: var(--mantine-spacing-sm);
  overflow-wrap: anywhere;
}

.message {
  display: grid;
  justify-items: start;
  gap: 2px;

  &[data-sender='agent'] {
    justify-items: end;
  }
}

.bubble {
  max-width: 80%;
  padding: 8px 14px;
  border-radius: 18px;
  background: var(--fill);
  white-space: pre-wrap;

  [data-sender='agent'] > & {
    background: var(--accent);
    color: var(--on-accent);
  }
}

.mark {
  display: grid;
  justify-items: center;
  gap: 2px;
  padding: var(--mantine-spacing-xs);
  border: 1px dashed var(--outline);
  border-radius: var(--mantine-radius-lg);
  text-align: center;
}
