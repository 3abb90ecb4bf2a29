/* Inter stands in for the phone's system font, under a name in react-native-web's font stack. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('/preview/inter.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: 'Segoe UI', sans-serif;
}

#root {
  display: flex;
}

#root:empty::before {
  content: 'Starting Leafback…';
  margin: auto;
  color: gray;
}

* {
  scrollbar-width: none;
}

/* Expo's "bundling" badge would cover a corner of the app in screenshots. */
.__expo_fast_refresh {
  display: none !important;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A browser would scroll a sheet's container to a field that takes focus as the sheet slides in. */
div[style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

/* react-native-web draws an old Android switch and ignores `thumbColor` while it is on. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin-inline-start: 2px !important;
    background: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-inline-start: -29px !important;
  }
}

/* react-native-safe-area-context measures the insets as the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 54px 0 34px !important;
}

/* The glyphs are a mask over the inverted backdrop, so they are legible on any screen. */
.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  height: 54px;
  pointer-events: none;
  backdrop-filter: blur(16px) grayscale(1) brightness(0.8) invert(1) contrast(50) contrast(0.8);
  mask:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='34' height='14' fill='none' stroke='black' stroke-width='1.9' stroke-linecap='round' stroke-linejoin='round'%3E%3Ccircle cx='4.7' cy='5' r='3.2'/%3E%3Cpath d='M8 5v2c0 5-4 6.5-6 4M12 5v.1M12 11v.1M22 12V2l-6 7.5h8M27 4l3-2v10'/%3E%3C/svg%3E")
      no-repeat left 36px top 20px,
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='52' height='14'%3E%3Cpath d='M2 12v-2M6.5 12V7.5M11 12V5M15.5 12V2' stroke='black' stroke-width='3' stroke-linecap='round'/%3E%3Crect x='25.5' y='1.5' width='22' height='11' rx='3.5' fill='none' stroke='black'/%3E%3Crect x='27.5' y='3.5' width='18' height='7' rx='2'/%3E%3Crect x='49' y='5' width='1.5' height='4' rx='.75'/%3E%3C/svg%3E")
      no-repeat right 26px top 20px;
}

.system-dialog {
  display: grid;
  height: 100%;
  place-items: center;
  background: rgb(0 0 0 / 45%);
  color-scheme: light dark;
}

.system-dialog > div {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  width: 240px;
  padding: 20px;
  border-radius: 20px;
  background: Canvas;
  color: CanvasText;
}

.system-dialog label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.system-dialog :is(input, button) {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: rgb(128 128 128 / 15%);
  font: inherit;
}
