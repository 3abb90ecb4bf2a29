.compare {
  margin-top: var(--section-gap);
  padding-block: clamp(40px, 6vw, 80px);
}
.compare-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px clamp(40px, 6vw, 80px);
}
.compare-form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-self: start;
  gap: 12px;
}
.compare-form .button {
  grid-column: 1 / -1;
}

@media (min-width: 860px) {
  .compare-layout {
    grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  }
  .compare .section-heading {
    align-self: end;
  }
  .wipe {
    grid-area: 1 / 2 / 3;
  }
}

/* The page sets --aspect-ratio and each photo's box. The script sets --position. */
.wipe {
  --position: 50%;
  position: relative;
  justify-self: center;
  width: min(100%, 80svh * var(--aspect-ratio));
  aspect-ratio: var(--aspect-ratio);
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--surface);
  cursor: ew-resize;
  touch-action: pan-y pinch-zoom;
  user-select: none;
  -webkit-user-select: none;
}
.wipe > * {
  position: absolute;
  inset: 0;
  pointer-events: none;
}
.wipe img {
  position: absolute;
}
.wipe-before {
  clip-path: inset(0 calc(100% - var(--position)) 0 0);
}
.wipe-before .photo-label {
  left: 14px;
}
.wipe-after .photo-label {
  right: 14px;
}
.wipe input {
  width: 100%;
  height: 100%;
  opacity: 0;
}
.wipe .wipe-handle {
  display: grid;
  place-content: center;
  inset: 0 auto 0 var(--position);
  width: 2px;
  margin-left: -1px;
  background: var(--on-photo);
}
.wipe-handle .icon {
  box-sizing: content-box;
  width: 22px;
  height: 22px;
  padding: 12px;
  border-radius: var(--radius-pill);
  background: var(--on-photo);
  box-shadow: 0 2px 12px var(--scrim);
  color: var(--on-avatar);
}
.wipe input:focus-visible + .wipe-handle .icon {
  outline: 3px solid var(--on-photo);
  outline-offset: 3px;
}

@media (scripting: none) {
  .wipe {
    cursor: auto;
  }
  .wipe-handle .icon {
    display: none;
  }
}
