.week {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(118px, 1fr));
  gap: 16px 10px;
}

.day {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.tile {
  padding: 10px 12px;
  border: 1px solid var(--track);
  border-radius: 16px;
  background: var(--inset);
  text-align: start;
}

.tile:hover,
.tile[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent-wash);
}

.cost {
  padding-top: 14px;
  border-top: 2px dashed var(--track);
}
