import { compact } from 'es-toolkit';

/** `Run · 5 km`. Empty details are left out. */
export function joinDetails(details: (string | null | undefined | false)[]): string {
  return compact(details).join(' · ');
}
