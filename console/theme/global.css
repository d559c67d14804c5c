body {
  background: var(--page);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
}

.mantine-Button-root {
  font-weight: 700;
}

.mantine-Button-root:not([data-size]) {
  height: 42px;
}

.mantine-Badge-root {
  flex-shrink: 0;
  text-transform: none;
  letter-spacing: 0;
}

.mantine-Badge-label,
.mantine-Button-label {
  overflow: visible;
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 700;
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  line-height: 1.6;
}

.mantine-Input-wrapper {
  --input-height-sm: 42px;
}

.mantine-Input-wrapper[data-variant='default']:not([data-error], :focus-within) {
  --input-bd: var(--outline);
}

/* A phone number runs left to right, at the side where the language starts. */
[dir='rtl'] .mantine-Input-input[type='tel'] {
  text-align: right;
}

/* In red, an example such as 14:30 reads as the value that was refused. */
:root .mantine-Input-wrapper[data-error] {
  --input-placeholder-color: var(--quiet);
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--outline);
}

.mantine-SegmentedControl-root {
  background: var(--track);
}

.mantine-SegmentedControl-indicator {
  background: var(--card);
}

.mantine-SegmentedControl-label,
.mantine-Tabs-tab {
  padding: 7px 16px;
  font-weight: 700;
}

.mantine-Tabs-tab {
  padding-block: 12px;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-h2-font-size);
  font-weight: 800;
  line-height: 1.4;
}

.mantine-Notification-root {
  background: var(--second);

  & :is(.mantine-Notification-description, .mantine-Notification-closeButton) {
    background: none;
    color: var(--on-second);
    font-weight: 700;
  }
}

.mantine-datatable {
  background: transparent;
}

.mantine-datatable th {
  color: var(--quiet);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.mantine-datatable :is(th, td) {
  border-inline: 0;
  font-variant-numeric: tabular-nums;
}

/* An arrow that points along the line of reading. */
[dir='rtl'] .mirrored {
  transform: scaleX(-1);
}
