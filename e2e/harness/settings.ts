/** Set it to test against a running `npm run dev` instead of starting servers. */
export const RUNNING_PREVIEW_URL = process.env.E2E_PREVIEW_URL;

/** The tests' own servers use this port and the next three. */
export const FIRST_PORT = Number(process.env.E2E_PORT ?? 8090);

export const PREVIEW_URL = RUNNING_PREVIEW_URL ?? `http://localhost:${FIRST_PORT}`;

export const SCREEN_WIDTH = Number(process.env.SCREEN_WIDTH ?? 390);

/** Keeps the phone's proportions, because large text runs out of height on a small screen. */
export const SCREEN_HEIGHT = Math.round((SCREEN_WIDTH * 844) / 390);

export const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);
