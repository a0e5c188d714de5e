// SCAFFOLD
import type { ReactNode } from 'react';

export function ExportSheet(): ReactNode {
  return null;
}
