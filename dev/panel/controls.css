button,
select {
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:enabled:hover,
a:hover {
  filter: brightness(1.2);
}
button:enabled:active {
  scale: 0.98;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}
:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}
small {
  color: var(--quiet);
  font-size: 12px;
}
code,
pre {
  font:
    12px/1.5 ui-monospace,
    monospace;
}
pre {
  overflow: auto;
  max-height: 150px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--page);
  color: var(--quiet);
  scrollbar-width: thin;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 14px;
  border: 1px solid var(--track);
  border-radius: 22px;
  background: var(--card);
}
.card header {
  display: flex;
  gap: 9px;
  align-items: center;
  margin-bottom: 4px;
}
.card header svg {
  width: 28px;
  height: 28px;
  padding: 6px;
  border-radius: 9px;
  background: var(--accentWash);
  color: var(--accentText);
}
.card h2 {
  flex: 1;
  font-size: 15px;
  font-weight: 800;
}
.card output {
  color: var(--success);
  font-size: 12px;
}
.card output:empty {
  margin-top: -6px;
}
.card .failed {
  color: var(--danger);
}

.chips {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.chips.narrow {
  grid-template-columns: repeat(4, 1fr);
}
.chip,
.row,
select {
  min-height: 34px;
  padding: 0 6px;
  border-radius: 12px;
  background: var(--inset);
  font-weight: 600;
}
.row {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 4px 12px;
  color: inherit;
  text-align: start;
  text-decoration: none;
}
.row b {
  flex: 1;
  font-weight: 600;
}
[aria-current='true'] {
  background: var(--accentWash);
  color: var(--accentText);
}
.main {
  min-height: 42px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--onAccent);
  font-size: 14px;
  font-weight: 800;
}

.sms {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  padding: 6px 12px;
  border: 1px dashed var(--outline);
  border-radius: 12px;
  background: none;
  text-align: start;
}
.sms strong {
  color: var(--accentText);
  font-size: 26px;
  font-weight: 800;
  letter-spacing: 3px;
}

.setting {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 30px;
}
.setting select {
  width: calc(50% - 3px);
}
[role='switch'] {
  appearance: none;
  width: 40px;
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  background: var(--track);
  cursor: pointer;
  transition: background 0.15s;
}
[role='switch']::before {
  content: '';
  display: block;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--text);
  transition: translate 0.15s;
}
[role='switch']:checked {
  background: var(--accent);
}
[role='switch']:checked::before {
  translate: 16px;
}
