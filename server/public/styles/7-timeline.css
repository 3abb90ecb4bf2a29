.timeline {
  padding-top: var(--section-gap);
}
.page-title + .timeline {
  padding-top: 0;
}
.page-title + .timeline h2 {
  font-size: 1.625rem;
}
.timeline > .secondary {
  margin-top: 16px;
}
.year {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px 24px;
  margin-top: clamp(28px, 4vw, 48px);
  padding-top: 20px;
  border-top: 1px solid var(--border);
}
.year h3 {
  font-size: clamp(1.625rem, 3.4vw, 2.75rem);
}
.year ol {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(250px, 100%), 1fr));
  gap: 32px 24px;
}

@media (min-width: 860px) {
  .year {
    grid-template-columns: 150px minmax(0, 1fr);
  }
  .year h3 {
    position: sticky;
    top: 24px;
    align-self: start;
  }
}

.visit {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
/* A memorial often has one visit a year, whose note then stands beside its photo. */
@media (min-width: 600px) {
  .visit:only-child {
    display: grid;
    grid-template: auto auto 1fr / repeat(2, minmax(0, 1fr));
    gap: 16px 24px;
  }
  .visit:only-child > :is(.visit-photos, .visit-pending) {
    grid-area: 1 / 1 / 4;
  }
  .visit:only-child > .prose {
    font: 500 clamp(1.1875rem, 2vw, 1.625rem) / 1.35 var(--serif);
  }
}

.visit-heading {
  display: flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}
.visit-heading time {
  font-size: 0.9375rem;
  font-weight: 600;
}
.visit-author {
  --avatar-size: 24px;
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;
  margin-left: auto;
}
.visit-author bdi {
  overflow: hidden;
  text-overflow: ellipsis;
}
.visit > .text-link {
  justify-self: start;
  min-width: var(--touch-target);
  margin-block: -12px;
  font-size: 0.8125rem;
}
.season {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: var(--radius-pill);
}
.season-winter {
  background: var(--winter);
}
.season-spring {
  background: var(--spring);
}
.season-summer {
  background: var(--summer);
}
.season-autumn {
  background: var(--autumn);
}
.visit-photos {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 6px;
}
.visit-photos a,
.visit-pending {
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: var(--radius-photo);
  background: var(--surface-muted);
}
.visit-photos a {
  position: relative;
  cursor: zoom-in;
}
.visit-photos a:first-child {
  grid-column: 1 / -1;
  aspect-ratio: 6 / 7;
}
@media (min-width: 600px) {
  .year ol:not(:has(> :nth-child(3))) :is(.visit-photos a:first-child, .visit-pending) {
    aspect-ratio: 1;
  }
}

.visit-photos img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.visit-pending {
  display: grid;
  place-items: center;
  aspect-ratio: 6 / 7;
  padding: 32px;
  text-align: center;
}

.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
}
.viewer[open] {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr);
}
body:has(.viewer[open]) {
  overflow: hidden;
}
.viewer-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
}
.viewer-bar p {
  flex: 1;
  font: 500 1.125rem/1.1 var(--serif);
  overflow-wrap: normal;
}
.viewer-bar .text-link {
  flex: none;
  padding-inline: 6px;
}
.viewer-photo {
  padding-bottom: 16px;
}
.viewer-photo img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
