export interface LinkOpener {
  /** Opens a web page in the system's browser view. */
  openWebPage(url: string): Promise<void>;
  /** Lets the system route `url` to an installed app, such as a maps app. */
  openExternalApp(url: string): Promise<void>;
  /** Opens this app's page in system settings. */
  openSystemSettings(): Promise<void>;
}
