// SCAFFOLD
import type { ReactNode } from 'react';

export function GarminConnectionRow(): ReactNode {
  return null;
}
