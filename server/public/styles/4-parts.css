.card {
  border-radius: var(--radius-card);
  background: var(--surface);
}
.rows {
  padding-inline: 18px;
}
.rows > * {
  padding-block: 14px;
}
.rows > * + * {
  border-top: 1px solid var(--border);
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--avatar-size, 34px);
  height: var(--avatar-size, 34px);
  border-radius: var(--radius-pill);
  background: var(--avatar-background);
  color: var(--on-avatar);
  font-size: calc(var(--avatar-size, 34px) * 0.42);
  font-weight: 600;
  line-height: 1;
}
.person {
  --avatar-size: 44px;
  display: flex;
  align-items: center;
  gap: 14px;
}
.person > div {
  flex: 1;
}
.person > :is(form, .button) {
  flex: none;
}
.person .button {
  min-height: var(--touch-target);
  padding-inline: 16px;
  border-radius: var(--radius-pill);
  font-size: 0.875rem;
}
.badge {
  flex: none;
  padding: 2px 10px;
  border-radius: var(--radius-pill);
  background: var(--accent-background);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
}
.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 18px;
  border-radius: var(--radius-photo);
  background: var(--surface-muted);
}
.banner .icon {
  color: var(--success);
}
.banner-danger {
  background: var(--danger-background);
  color: var(--danger);
}
.page-banner {
  margin-bottom: 20px;
}
.photo-label {
  position: absolute;
  top: 14px;
  padding: 5px 12px;
  border-radius: var(--radius-pill);
  background: var(--scrim);
  color: var(--on-photo);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}

.panel {
  max-width: calc(480px + 2 * var(--margin));
  padding-top: clamp(0px, 3vw, 40px);
}
.panel > .text-link:first-child {
  margin: 0 0 -12px -4px;
  color: var(--text-secondary);
}
.panel h1 + p {
  margin-top: -10px;
}

.state {
  display: grid;
  justify-items: center;
  gap: 14px;
  max-width: calc(440px + 2 * var(--margin));
  padding-top: 8vh;
  text-align: center;
}
.state h1 {
  font-size: clamp(1.75rem, 4vw, 2.5rem);
}
.state .button {
  margin-top: 12px;
}
.state-mark {
  display: grid;
  place-items: center;
  width: 220px;
  margin-bottom: 16px;
}
.state-mark > * {
  grid-area: 1 / 1;
}
.state-mark .icon {
  box-sizing: content-box;
  width: 30px;
  height: 30px;
  padding: 19px;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}

.sign-in {
  display: grid;
  position: relative;
  place-items: center;
  min-height: min(74vh, 720px);
  overflow-x: clip;
}
.sign-in > .rings {
  position: absolute;
  z-index: -1;
  width: 820px;
  opacity: 0.7;
  mask-image: radial-gradient(closest-side, #000 55%, transparent 104%);
}
.sign-in .card {
  width: 100%;
  max-width: 440px;
  padding: clamp(24px, 5vw, 40px);
  border: 1px solid var(--border);
  border-radius: var(--radius-sheet);
}
.sign-in h1 {
  margin-bottom: -10px;
  font-size: 2.125rem;
}

.article {
  max-width: calc(660px + 2 * var(--margin));
  padding-top: clamp(12px, 4vw, 48px);
  line-height: 1.65;
}
.article > * + *,
.article li + li {
  margin-top: 12px;
}
.article h2 {
  margin-top: 40px;
  font-size: 1.5rem;
}
.article ul {
  padding-left: 20px;
  list-style: disc;
}

.tree-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(230px, 40%), 1fr));
  gap: clamp(24px, 3vw, 40px) clamp(12px, 2vw, 24px);
}
.tree-card {
  display: block;
  border-radius: var(--radius-photo);
  text-decoration: none;
}
.tree-card h2 {
  margin: 12px 0 2px;
  font-size: clamp(1.1875rem, 2vw, 1.4375rem);
  line-height: 1.2;
}
.tree-card .caption span {
  white-space: nowrap;
}
.tree-card-photo {
  display: grid;
  position: relative;
  place-items: center;
  aspect-ratio: 6 / 7;
  overflow: hidden;
  border-radius: var(--radius-photo);
  background: var(--surface-muted);
}
.tree-card-photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.tree-card-photo .rings {
  width: 60%;
}
.tree-card-photo .badge {
  position: absolute;
  top: 12px;
  left: 12px;
}

@media (prefers-reduced-motion: no-preference) {
  :is(.tree-card, .visit-photos a) img {
    transition: scale 400ms ease-out;
  }
  :is(.tree-card, .visit-photos a):hover img {
    scale: 1.025;
  }
}
