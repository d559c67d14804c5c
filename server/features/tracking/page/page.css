@font-face {
  font-family: Alexandria;
  font-weight: 100 900;
  font-display: swap;
  src: url(/track/fonts/arabic);
  unicode-range: U+600-6FF;
}
@font-face {
  font-family: Montserrat;
  font-weight: 100 900;
  font-display: swap;
  src: url(/track/fonts/latin);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 460px;
  margin: auto;
  padding: 4px 16px 16px;
  background: var(--page);
  color: var(--text);
  font:
    500 1rem/1.6 Montserrat,
    Alexandria,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.4;
}
b {
  font-weight: 800;
}
strong {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.4;
}
a {
  padding: 13px 14px;
  border-radius: 20px;
  color: var(--accentText);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}
section,
.notice {
  margin-bottom: 12px;
  padding: 16px 20px;
  border-radius: 26px;
  background: var(--card);
}
section {
  box-shadow: 0 10px 30px rgba(0, 0, 0, 0.08);
}

header,
.row,
.order,
.captain {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.row {
  flex-wrap: wrap;
}
header {
  margin-bottom: 4px;
}
header b,
.captain p {
  flex: 1;
  margin: 0 10px;
}
.mark {
  width: 32px;
  fill: var(--accent);
}
.mark path {
  fill: none;
  stroke: var(--onAccent);
  stroke-linecap: round;
}
.mark circle {
  fill: #fff;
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
