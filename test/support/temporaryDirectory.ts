import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** The directory is deleted when the running test ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'workout-meal-log-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
