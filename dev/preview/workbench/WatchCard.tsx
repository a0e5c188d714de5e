// SCAFFOLD
import type { ReactNode } from 'react';

export function WatchCard(): ReactNode {
  return null;
}
