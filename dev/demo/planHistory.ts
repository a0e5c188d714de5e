import type { DemoBatch } from './DemoContext';

// SCAFFOLD: replace with the demo history of the feature.
export function buildPlanHistory(): DemoBatch[] {
  return [];
}
