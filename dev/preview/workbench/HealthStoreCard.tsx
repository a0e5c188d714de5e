// SCAFFOLD
import type { ReactNode } from 'react';

export function HealthStoreCard(): ReactNode {
  return null;
}
