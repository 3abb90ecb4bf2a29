@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('/preview/inter.woff2');
}

body {
  margin: 0;
  background: #dad3c6;
  color: #22362b;
  font:
    13px/18px Inter,
    sans-serif;
  accent-color: #2c4a39;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 20px;
}

iframe {
  flex: none;
  border: 0;
  border-radius: 44px;
  background: #f6f2e9;
  box-shadow:
    0 0 0 6px #141915,
    0 18px 48px rgb(0 0 0 / 30%);
}

aside {
  flex: 1 1 300px;
  max-width: 660px;
  columns: 300px;
  column-gap: 12px;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  break-inside: avoid;
  border-radius: 16px;
  background: #fffcf6;
}

h2 {
  margin: 0;
  color: #55665a;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

p {
  margin: 0;
  color: #55665a;
}

label,
li {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  overflow-wrap: anywhere;
}

ul {
  display: grid;
  gap: 8px;
  max-height: 160px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}

a {
  color: inherit;
}

select,
input:not([type='checkbox']) {
  flex: none;
  box-sizing: border-box;
  width: 184px;
  font: inherit;
}

button,
select,
input:is([type='number'], [type='datetime-local']),
::file-selector-button {
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: #ece6d8;
  color: inherit;
  font: inherit;
}

button {
  flex: none;
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  background: #e0d9c8;
}

button.primary {
  padding: 9px 8px;
  background: #2c4a39;
  color: #fffcf6;
}

/* The browser's "No file chosen" never changes, because the files move to the library at once. */
input[type='file'] {
  color: transparent;
}

::file-selector-button {
  width: 100%;
  color: #22362b;
  font-weight: 600;
}
