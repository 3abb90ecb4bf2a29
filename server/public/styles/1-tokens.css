/* The colours and radii of the app's src/shared/constants/theme.ts. */

:root {
  --background: #f6f2e9;
  --surface: #fffcf6;
  --surface-muted: #ece6d8;
  --border: #e0d9c8;
  --border-strong: #848b7c;
  --text: #22362b;
  --text-secondary: #55665a;
  --primary: #2c4a39;
  --on-primary: #fffcf6;
  --accent: #9a5218;
  --accent-background: #f5e4cc;
  --success: #2a7040;
  --danger: #a8362a;
  --danger-background: #f8e2dc;
  --avatar-background: #cfdcc6;
  --on-avatar: #22362b;
  --ring: #b4b8a9;
  --map-land: #efe9da;
  --map-water: #cedfe2;
  --map-grid: rgb(85 102 90 / 14%);
  --map-area: rgb(44 74 57 / 16%);
  --scrim: rgb(14 18 15 / 68%);
  --on-photo: #fff;
  --winter: #8fa9b8;
  --spring: #d99aa8;
  --summer: #5e9455;
  --autumn: #d08a36;

  --serif: Newsreader, Georgia, serif;
  --sans: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, system-ui, sans-serif;
  --radius-photo: 14px;
  --radius-card: 20px;
  --radius-sheet: 28px;
  --radius-pill: 999px;
  --touch-target: 44px;
  --margin: clamp(20px, 5vw, 56px);
  --section-gap: clamp(48px, 8vw, 104px);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141915;
    --surface: #1d241f;
    --surface-muted: #28312a;
    --border: #2e3830;
    --border-strong: #6b786d;
    --text: #ecefe6;
    --text-secondary: #a6b2a7;
    --primary: #b5d3b4;
    --on-primary: #141915;
    --accent: #e5ab6b;
    --accent-background: #3a2c1b;
    --success: #7ccb8f;
    --danger: #f0978a;
    --danger-background: #3b211d;
    --ring: #4c574e;
    --map-land: #28312a;
    --map-water: #111b20;
    --map-grid: rgb(166 178 167 / 12%);
    --map-area: rgb(181 211 180 / 16%);
  }
}

/* Compare and the photo viewer are dark in both themes. */
.immersive {
  --background: #0e120f;
  --surface: #1d241f;
  --surface-muted: #28312a;
  --border-strong: #6b786d;
  --text: #ecefe6;
  --text-secondary: #a6b2a7;
  --primary: #b5d3b4;

  color-scheme: dark;
  background: var(--background);
  color: var(--text);
}
