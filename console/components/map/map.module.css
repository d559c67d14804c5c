.frame {
  position: relative;
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: radial-gradient(var(--track) 1.2px, transparent 1.4px) 0 0 / 18px 18px var(--inset);

  & > svg {
    position: absolute;
    inset: 0;
    direction: ltr;
    user-select: none;
  }
}

.scale {
  position: absolute;
  inset-inline-start: 14px;
  bottom: 12px;
  border: 2px solid var(--quiet);
  border-top: 0;
  color: var(--quiet);
  font-size: var(--mantine-font-size-xs);
  line-height: 1.3;
  text-align: center;
  pointer-events: none;
}

.zoom {
  position: absolute;
  inset-inline-end: 10px;
  bottom: 10px;
}

.outline {
  fill: var(--card);
  stroke: var(--outline);
  stroke-linejoin: round;
  fill-rule: evenodd;
  vector-effect: non-scaling-stroke;

  &[data-chosen] {
    fill: var(--accent-wash);
    stroke: var(--accent);
    stroke-width: 2;
    pointer-events: none;
  }

  &[data-pressable]:hover {
    fill: var(--track);
    cursor: pointer;
  }
}

.line {
  fill: none;
  stroke: var(--info);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;

  &[data-dashed] {
    stroke: var(--quiet);
    stroke-width: 1.5;
    stroke-dasharray: 2 6;
  }
}

.caption {
  fill: var(--text);
  stroke: var(--card);
  stroke-width: 4;
  stroke-linejoin: round;
  paint-order: stroke;
  font-size: 12px;
  font-weight: 700;
  text-anchor: middle;
  unicode-bidi: plaintext;
  pointer-events: none;
}

.halo {
  opacity: 0.25;

  @media (prefers-reduced-motion: no-preference) {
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
