.frame {
  position: relative;
  /* Leaflet's panes would otherwise rise above dialogs. */
  isolation: isolate;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);

  & .canvas {
    position: absolute;
    inset: 0;
    z-index: 0;
    background: radial-gradient(var(--track) 1.2px, transparent 1.4px) 0 0 / 18px 18px var(--inset);
    font: inherit;
    outline-offset: -2px;
  }

  &[data-picking] .canvas {
    cursor: crosshair;
  }
}

/* A company's tiles come in one look, which is usually light. */
:global([data-mantine-color-scheme='dark']) .ownTiles {
  filter: invert(1) hue-rotate(180deg) saturate(0.6) contrast(0.85);
}

.scale,
.note {
  position: absolute;
  background: var(--inset);
  color: var(--quiet);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.3;
}

.scale {
  inset-inline-start: 14px;
  bottom: 12px;
  border: 2px solid var(--quiet);
  border-top: 0;
  text-align: center;
  white-space: nowrap;
  pointer-events: none;
}

.note {
  top: 8px;
  right: 8px;
  display: flex;
  gap: 8px;
  max-width: calc(100% - 16px);
  padding: 3px 8px;
  border-radius: var(--mantine-radius-md);
}

.zoom {
  position: absolute;
  inset-inline-end: 10px;
  bottom: 10px;
}

.outline {
  fill: var(--outline);
  fill-opacity: 0.1;
  stroke: var(--outline);
  stroke-width: 1;
  outline: none;

  &:hover {
    fill-opacity: 0.25;
  }
}

.chosen {
  fill: var(--accent);
  stroke: var(--accent);
  stroke-width: 2;
}

.outlineName {
  position: absolute;
  min-width: min-content;
  color: var(--text);
  font-size: 11px;
  font-weight: 700;
  line-height: 1.3;
  text-align: center;
  text-shadow:
    0 0 3px var(--card),
    0 0 3px var(--card);
  translate: -50% -50%;
}

.line {
  stroke: var(--info);
}

.dashed {
  stroke: var(--quiet);
  stroke-width: 1.5;
  stroke-dasharray: 2 6;
}

.pin {
  position: absolute;
  display: grid;
  place-items: center;
  border: 2px solid var(--card);
  border-radius: 50%;
  translate: -50% -50%;

  &[data-square] {
    border-radius: 32%;
  }

  &[data-pulse]::before {
    content: '';
    position: absolute;
    inset: -65%;
    z-index: -1;
    border-radius: 50%;
    background: inherit;
    opacity: 0.25;
    pointer-events: none;
  }
}

.caption {
  position: absolute;
  bottom: calc(100% + 5px);
  max-width: 220px;
  padding: 0 6px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--card);
  color: var(--text);
  font-size: 12px;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
}

@media (prefers-reduced-motion: no-preference) {
  .pin[data-pulse]::before {
    animation: pulse 1.6s ease-out infinite;
  }
}

@keyframes pulse {
  from {
    opacity: 0.6;
    scale: 0.5;
  }

  to {
    opacity: 0;
    scale: 1.5;
  }
}
