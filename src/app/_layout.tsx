export { RootLayout as default } from '@/shell/RootLayout';

/** A screen that a link opens has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
