// SCAFFOLD
import type { ReactNode } from 'react';

export function HealthConnectionRow(): ReactNode {
  return null;
}
