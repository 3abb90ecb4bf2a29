button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  border: 0;
  cursor: pointer;
}
.button,
.icon-button,
.chips a {
  transition:
    filter 120ms,
    scale 120ms;
}
:is(.button, .icon-button, .chips a):hover {
  filter: brightness(0.96);
}
:is(.button, .icon-button, .chips a):active {
  scale: 0.98;
  filter: brightness(0.9);
}
.button {
  display: inline-flex;
  position: relative;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 22px;
  border-radius: var(--radius-photo);
  background: var(--surface-muted);
  font-weight: 600;
  text-decoration: none;
}
.button:disabled {
  opacity: 0.7;
  cursor: progress;
}
.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button-danger {
  background: var(--danger);
  color: var(--on-primary);
}
.is-on .icon-heart {
  fill: var(--danger);
  stroke: var(--danger);
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  padding: 0;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}
.text-link {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 6px;
  min-height: var(--touch-target);
  padding: 0;
  background: none;
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}
.text-link:hover {
  text-decoration: underline;
}
.danger {
  color: var(--danger);
}
.actions,
.pager,
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
.actions {
  scroll-margin-top: 80vh;
}
.actions .text-link {
  align-self: center;
  padding-inline: 8px;
}
.pager {
  justify-content: center;
  margin-top: 40px;
}
.pager:empty {
  display: none;
}
.chips a {
  display: grid;
  place-items: center;
  min-height: var(--touch-target);
  padding-inline: 18px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.chips [aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}
.field > label,
.field > legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
.field > legend {
  margin-bottom: 6px;
}
.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-photo);
  background-color: var(--surface);
  appearance: none;
}
.field > :focus-visible {
  outline-offset: -1px;
}
.field > select {
  padding-right: 36px;
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(135deg, currentColor 50%, transparent 50%);
  background-position:
    right 21px center,
    right 16px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
}
.field > textarea {
  resize: vertical;
}
.field > [type='file'] {
  padding: 16px;
  border-style: dashed;
  color: var(--text-secondary);
  cursor: pointer;
}
::file-selector-button {
  min-height: var(--touch-target);
  margin-right: 14px;
  padding-inline: 18px;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.field > [aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}
.code-input {
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
  text-align: center;
}
.upload-preview:empty {
  display: none;
}
.upload-preview img {
  width: 100%;
  max-height: 320px;
  border-radius: var(--radius-photo);
  background: var(--surface-muted);
  object-fit: contain;
}
.choice {
  display: flex;
  align-items: center;
  gap: 14px;
  cursor: pointer;
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}
.choice small {
  display: block;
}
