export interface InAppBrowser {
  /** `url` must be https. Rejects if no browser could open it. */
  open(url: string): Promise<void>;
}
