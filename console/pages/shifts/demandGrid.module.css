.scroller {
  overflow-x: auto;
}

.grid {
  width: 100%;
  border-spacing: 2px;
  font-size: 11px;
  line-height: 1.2;
  text-align: center;
  font-variant-numeric: tabular-nums;
}

.grid th {
  color: var(--quiet);
  font-size: 10px;
  font-weight: 600;
  white-space: nowrap;
}

.grid tbody th {
  width: 1%;
  padding-inline-end: 6px;
  color: var(--text);
  font-size: 12px;
  text-align: start;
}

.grid tbody td {
  width: 4%;
  min-width: 32px;
  height: 32px;
  border-radius: 6px;
  background: var(--cover, var(--inset));
}

.grid b {
  display: block;
  font-size: 12px;
  font-weight: 800;
}

.swatch {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--cover);
  font-size: 12px;
  font-weight: 600;
}

:is(.grid td, .swatch)[data-cover='short'] {
  --cover: var(--accent);
  color: var(--on-accent);
}

:is(.grid td, .swatch)[data-cover='tight'] {
  --cover: color-mix(in srgb, var(--accent) 32%, var(--card));
}

:is(.grid td, .swatch)[data-cover='enough'] {
  --cover: var(--success-wash);
  color: var(--success);
}

:is(.grid td, .swatch)[data-cover='spare'] {
  --cover: var(--info-wash);
  color: var(--info);
}
