// SCAFFOLD
import type { ReactNode } from 'react';

export function DeleteAccountSheet(): ReactNode {
  return null;
}
