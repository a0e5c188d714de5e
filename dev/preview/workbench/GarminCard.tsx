// SCAFFOLD
import type { ReactNode } from 'react';

export function GarminCard(): ReactNode {
  return null;
}
