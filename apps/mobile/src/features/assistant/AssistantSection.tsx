// SCAFFOLD
import type { ReactNode } from 'react';

export function AssistantSection(): ReactNode {
  return null;
}
