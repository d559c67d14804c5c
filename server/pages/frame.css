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
a {
  padding: 13px 14px;
  border-radius: 20px;
  color: var(--accentText);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}
section {
  margin-bottom: 12px;
  padding: 16px 20px;
  border-radius: 26px;
  background: var(--card);
  box-shadow: 0 10px 30px rgba(0, 0, 0, 0.08);
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 4px;
}
header b {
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
