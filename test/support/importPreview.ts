import type { EntityName, RowByEntity } from '@workout-meal-log/domain/changes';
import {
  completeTask,
  type ImportFile,
  type ImportOptions,
  type ImportPreview,
  isDraftOf,
  parseImportFile,
  previewImport,
} from '@workout-meal-log/domain/import';
import type { SetLog } from '@workout-meal-log/domain/workouts';
import { compact } from 'es-toolkit';

export function parseLines(lines: string[]): ImportFile {
  return completeTask(parseImportFile(lines.join('\n')));
}

export function previewLines(lines: string[], options: Partial<ImportOptions> = {}): ImportPreview {
  const defaultOptions = { mapping: null, answers: {}, timeZone: 'UTC', customExercises: [] };
  return completeTask(previewImport(parseLines(lines), { ...defaultOptions, ...options }));
}

export function importRows<Entity extends EntityName>(
  entity: Entity,
  lines: string[],
  options: Partial<ImportOptions> = {},
): RowByEntity[Entity][] {
  const { drafts } = previewLines(lines, options);
  return compact(drafts.map((draft) => (isDraftOf(draft, entity) ? draft.after : null)));
}

export function importSets(lines: string[], options: Partial<ImportOptions> = {}): SetLog[] {
  return importRows('workout', lines, options).flatMap((workout) => workout.sets);
}
