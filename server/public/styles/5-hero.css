/* On a phone the photo runs edge to edge, under a paper sheet, as on the app's Tree Page. */
.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}
.hero-picture {
  display: grid;
  position: relative;
  place-items: center;
  height: min(118vw, 62svh);
  margin-inline: calc(-1 * var(--margin));
  overflow: hidden;
  background: var(--surface-muted);
}
.hero-picture img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.hero-picture .rings {
  width: min(70%, 45svh);
}
.hero-picture .photo-label {
  top: auto;
  bottom: 42px;
  left: var(--margin);
}
.hero-text {
  position: relative;
  margin: calc(-1 * var(--radius-sheet)) calc(-1 * var(--margin)) 0;
  padding: 28px var(--margin) 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--background);
}
.hero-text .overline {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 0.9em;
}
.hero h1 {
  font-size: clamp(2.75rem, 6.4vw, 5.25rem);
  line-height: 1;
  letter-spacing: -0.025em;
}
.hero h1.is-long {
  font-size: clamp(2rem, 3.6vw, 3rem);
  line-height: 1.1;
}
.hero-species {
  color: var(--text-secondary);
  font-size: clamp(1.25rem, 2.2vw, 1.75rem);
}
.hero-story {
  font: 500 clamp(1.1875rem, 1.7vw, 1.375rem) / 1.45 var(--serif);
  text-wrap: pretty;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px clamp(28px, 4vw, 48px);
  padding-block: 16px 12px;
  border-block: 1px solid var(--border);
}
.figures dd {
  font: 500 clamp(1.25rem, 2vw, 1.5rem) / 1.4 var(--serif);
}

@media (max-width: 599px) {
  .actions > * {
    flex: 1 1 auto;
    justify-content: center;
  }
  .actions form .button {
    width: 100%;
  }
  .actions .text-link {
    flex-basis: 100%;
  }
}

@media (min-width: 860px) {
  .hero {
    grid-template-columns: minmax(0, 11fr) minmax(0, 9fr);
    gap: clamp(40px, 6vw, 80px);
  }
  .hero-picture {
    position: sticky;
    top: 24px;
    height: clamp(480px, 100svh - 128px, 780px);
    margin: 0;
    border-radius: var(--radius-sheet);
  }
  .hero-picture .photo-label {
    bottom: 20px;
    left: 20px;
  }
  .hero-text {
    align-self: center;
    gap: 28px;
    margin: 0;
    padding: 0;
  }
}

.memorial {
  display: grid;
  position: relative;
  justify-items: center;
  gap: 8px;
  margin-top: clamp(24px, 7vw, 88px);
  padding: clamp(40px, 7vw, 88px) 24px;
  overflow: hidden;
  border-radius: var(--radius-sheet);
  background: var(--surface);
  text-align: center;
  isolation: isolate;
}
.memorial .rings {
  position: absolute;
  z-index: -1;
  top: 50%;
  left: 50%;
  width: max(115%, 620px);
  translate: -50% -50%;
  opacity: 0.55;
  mask-image: radial-gradient(closest-side, transparent 38%, #000 85%);
}
.memorial h2 {
  margin-top: 6px;
  font-size: clamp(2rem, 4vw, 3.25rem);
}
.memorial blockquote {
  max-width: 26em;
  margin-top: 16px;
  font-size: clamp(1.25rem, 2.2vw, 1.75rem);
  line-height: 1.35;
  text-wrap: balance;
}

.section-heading {
  display: grid;
  gap: 12px;
}
.section-heading h2 {
  font-size: clamp(2rem, 4vw, 3.25rem);
}

.details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 40px clamp(24px, 4vw, 48px);
  margin-top: var(--section-gap);
}
.details h2 {
  margin-bottom: 16px;
}
.details .text-link {
  margin-top: 12px;
}

@media (min-width: 860px) {
  .details:has(> :nth-child(2)) {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
  .details > :only-child {
    max-width: 720px;
  }
}

.map {
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--surface);
}
.map svg {
  width: 100%;
  aspect-ratio: 3 / 2;
  background: var(--map-water);
}
.map figcaption {
  display: grid;
  column-gap: 16px;
  padding: 16px 18px;
}
.map small {
  margin-top: 4px;
  font-size: 0.75rem;
}
.map-land {
  fill: var(--map-land);
  stroke: var(--ring);
  stroke-width: 0.75;
  stroke-linejoin: round;
}
.map-grid {
  fill: none;
  stroke: var(--map-grid);
  vector-effect: non-scaling-stroke;
}
.map-leader {
  stroke: var(--primary);
  stroke-width: 1.5;
}
.map-point {
  fill: var(--primary);
  stroke: var(--surface);
  stroke-width: 3;
}
.map-inset {
  fill: var(--surface);
  stroke: var(--primary);
  stroke-width: 1.5;
}
.map-area text {
  fill: var(--text);
  font: 500 24px var(--serif);
  text-anchor: middle;
  dominant-baseline: central;
}
.map-area circle {
  fill: var(--map-area);
  stroke: var(--primary);
  stroke-width: 2;
  stroke-dasharray: 1 7;
  stroke-linecap: round;
}
.map-pin {
  fill: var(--primary);
}
.map-pin circle {
  fill: var(--surface);
}
