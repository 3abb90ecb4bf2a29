export interface SystemAppearance {
  /** Sets the theme of the system's pickers and dialogs in this app. `unspecified` follows the phone. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
}
