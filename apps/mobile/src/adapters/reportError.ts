/** Writes to the device log only: the app has no crash-reporting service. */
export function reportError(error: unknown): void {
  // eslint-disable-next-line no-console -- This is the app's one log statement.
  console.error(error);
}
