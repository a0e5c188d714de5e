// SCAFFOLD
/** Returns the name of the health store while it is connected. */
export function useConnectedStoreName(): string | null {
  return null;
}
