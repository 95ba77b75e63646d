export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens Kurso's page in the system settings, where permissions are changed. */
  openSystemSettings(): Promise<void>;
}
