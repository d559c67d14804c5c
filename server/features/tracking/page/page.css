h1 {
  margin-bottom: 4px;
  line-height: 1.6;
}
strong {
  font-size: 1.75rem;
  font-weight: 800;
}
.row,
.order,
.captain {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.row {
  flex-wrap: wrap;
  column-gap: 8px;
}

.accent {
  --tone: var(--accent);
  --onTone: var(--onAccent);
}
.success {
  --tone: var(--success);
  --onTone: var(--card);
}
.success h1 {
  color: var(--success);
}
.danger h1 {
  color: var(--danger);
}
.quiet {
  color: var(--quiet);
  font-size: 0.875rem;
}
.order {
  margin-bottom: 8px;
  font-weight: 700;
}
.number,
.pill {
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--fill);
  font-size: 0.75rem;
  font-weight: 700;
}
.number {
  flex: none;
  max-width: 50%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pill {
  background: var(--accentWash);
  color: var(--accentText);
  font-size: 0.875rem;
}
.estimate {
  margin-top: 8px;
  padding-top: 10px;
  border-top: 1.5px dashed var(--track);
}
.notice {
  margin-bottom: 12px;
  padding: 16px 20px;
  border-radius: 26px;
  background: var(--warningWash);
  color: var(--warning);
  font-size: 0.875rem;
}
.as-of {
  font-size: 0.75rem;
  text-align: center;
}

.road {
  display: block;
  margin-top: 2px;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.ahead {
  stroke: var(--track);
  stroke-width: 12;
}
.behind {
  stroke: var(--tone);
  stroke-width: 12;
}
.lane {
  stroke: var(--card);
  stroke-width: 1.5;
  stroke-dasharray: 4 7;
}
.road text {
  fill: var(--quiet);
  font-size: 12px;
  font-weight: 700;
  text-anchor: middle;
}
.store circle {
  fill: var(--second);
}
.store path {
  stroke: var(--onSecond);
  stroke-width: 1.8;
}
.door circle {
  fill: var(--tone);
}
.door path {
  stroke: var(--onTone);
  stroke-width: 1.8;
}
.rider {
  fill: var(--second);
  stroke: var(--card);
  stroke-width: 3;
}
.halo {
  fill: var(--accent);
  stroke: none;
  opacity: 0.3;
}
@media (prefers-reduced-motion: no-preference) {
  .halo {
    animation: pulse 0.8s infinite alternate;
  }
}
@keyframes pulse {
  to {
    opacity: 0.1;
  }
}

.captain {
  padding: 12px 16px;
}
.captain p {
  flex: 1;
  margin: 0 10px;
  line-height: 1.4;
}
.captain a {
  background: var(--second);
  color: var(--onSecond);
}
.initial {
  flex: none;
  width: 44px;
  border-radius: 50%;
  background: var(--accentWash);
  color: var(--accentText);
  font-weight: 800;
  line-height: 44px;
  text-align: center;
}
@media (max-width: 340px) {
  .initial {
    display: none;
  }
}
