export interface GarminServices {
  /**
   * Opens `url` in the system's browser. Resolves to the URL under `returnUrl` to which it
   * redirects, or to `null` when the user closes it.
   */
  openAuthSession: (url: string, returnUrl: string) => Promise<string | null>;
}
