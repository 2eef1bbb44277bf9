export interface ScreenPrivacy {
  /** While enabled, screenshots, recordings and the app switcher do not show the app's content. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
