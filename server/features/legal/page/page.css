body {
  max-width: 720px;
  line-height: 1.75;
}
nav {
  display: flex;
  margin: 8px 0 24px;
  padding: 4px;
  border-radius: 24px;
  background: var(--track);
}
nav a {
  flex: auto;
  padding-inline: 6px;
  color: var(--text);
  text-align: center;
}
nav [aria-current] {
  background: var(--card);
  color: var(--accentText);
}
.lead {
  margin: 4px 0 16px;
  color: var(--quiet);
}
h2 {
  font-size: 1.125rem;
  font-weight: 800;
}
section > * + * {
  margin-top: 6px;
}
section > * + h2 {
  margin-top: 20px;
}
dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1.5px dashed var(--track);
  font-weight: 700;
}
dd {
  color: var(--quiet);
}
ol {
  padding-inline-start: 24px;
}
li + li {
  margin-top: 8px;
}
li::marker {
  color: var(--accentText);
  font-weight: 800;
}
section a {
  padding: 0;
  font-size: inherit;
  text-decoration: underline;
  white-space: normal;
}
