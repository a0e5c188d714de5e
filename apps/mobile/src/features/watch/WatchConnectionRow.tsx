// SCAFFOLD
import type { ReactNode } from 'react';

export function WatchConnectionRow(): ReactNode {
  return null;
}
