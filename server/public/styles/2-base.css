*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 var(--sans);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
main {
  flex: 1;
}
h1,
h2,
h3 {
  font-family: var(--serif);
  font-weight: 500;
  line-height: 1.1;
  letter-spacing: -0.015em;
  text-wrap: balance;
}
h1 {
  font-size: clamp(2.125rem, 5vw, 3rem);
}
h2 {
  font-size: clamp(1.625rem, 3vw, 2rem);
}
ol,
ul {
  padding: 0;
  list-style: none;
}
a {
  color: inherit;
  text-underline-offset: 0.2em;
}
strong {
  font-weight: 600;
}
img,
svg {
  display: block;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 3px;
}

.container {
  width: 100%;
  max-width: 1280px;
  margin-inline: auto;
  padding-inline: var(--margin);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
.split {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px;
}
.secondary,
.caption,
.overline {
  color: var(--text-secondary);
}
.caption {
  font-size: 0.875rem;
  line-height: 1.4;
}
.overline {
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.italic {
  font-family: var(--serif);
  font-style: italic;
  font-weight: 400;
}
.prose {
  white-space: pre-line;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.rings {
  fill: none;
  stroke: var(--ring);
}
.rings path {
  vector-effect: non-scaling-stroke;
}

@media (scripting: none) {
  .needs-script {
    display: none;
  }
}

.site-header,
.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 16px;
}
.site-header {
  min-height: clamp(60px, 7vw, 88px);
}
.site-header nav,
.site-footer nav {
  display: flex;
  gap: 12px;
}
.site-header a,
.site-footer a {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: var(--touch-target);
  min-height: var(--touch-target);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}
.site-header nav a:hover,
.site-footer a:hover {
  text-decoration: underline;
}
.site-header .wordmark {
  gap: 10px;
  font: 500 1.5rem/1 var(--serif);
  letter-spacing: -0.01em;
}
.wordmark .rings {
  width: 26px;
  margin-top: -4px;
  stroke: var(--primary);
  stroke-width: 1.5;
}
.site-footer {
  margin-top: var(--section-gap);
  padding-bottom: 24px;
  color: var(--text-secondary);
}
.site-footer::before {
  content: '';
  width: 100%;
  margin-bottom: 20px;
  border-top: 1px solid var(--border);
}
.site-footer .italic {
  font-size: 1.0625rem;
}
.page-title {
  padding-block: clamp(12px, 3vw, 40px) 28px;
}
.page-title h1 a {
  text-decoration-color: var(--ring);
  text-decoration-thickness: 1px;
}
