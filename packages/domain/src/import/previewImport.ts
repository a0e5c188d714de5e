import type { CustomExercise } from '../exercises';
import { collectEntries } from './collectors/collectEntries';
import type { CollectedEntries } from './collectors/collector';
import { collectOwnExport } from './collectors/collectOwnExport';
import { type ColumnMapping, findMappingError } from './mapping/columnMapping';
import { suggestBestMapping } from './mapping/suggestMapping';
import type { ImportFile } from './parseImportFile';
import { createQuestionnaire, type ImportAnswers, type ImportQuestion } from './questions';
import { addIgnoredRows, createEmptyReport, type ImportReport } from './report';
import type { ImportTask } from './task';

export interface ImportOptions {
  /** `null` uses the file's own mapping. */
  mapping: ColumnMapping | null;
  answers: ImportAnswers;
  timeZone: string;
  /** The user's custom exercises, archived ones included. */
  customExercises: readonly CustomExercise[];
}

export interface ImportPreview extends CollectedEntries, ImportReport {
  /** What the mapping still lacks. While it is set, no row is read. */
  mappingError: string | null;
  /** The questions that this file raises. While one has no answer, `drafts` is provisional. */
  questions: ImportQuestion[];
}

/** Reads the rows of `file`. Call it again when the mapping or an answer changes. */
export function* previewImport(
  file: ImportFile,
  options: ImportOptions,
): ImportTask<ImportPreview> {
  const questionnaire = createQuestionnaire(options.answers);
  if (file.exportTable) {
    const result = yield* collectOwnExport(file.exportTable, { ...file, questionnaire });
    return { ...result, mappingError: null, questions: questionnaire.listQuestions() };
  }

  const mapping = options.mapping ?? file.mapping ?? suggestBestMapping(file.columns);
  const mappingError = findMappingError(mapping);
  if (mappingError !== null) {
    return {
      ...createEmptyReport(),
      mappingError,
      questions: [],
      drafts: [],
      unmatchedExercises: [],
    };
  }
  const table = { ...file, mapping, questionnaire };
  const { answers, timeZone, customExercises } = options;
  const result = yield* collectEntries(table, answers, timeZone, customExercises);
  addIgnoredRows(result, 'Rows of other tables in the file', file.otherTableRowCount);
  return { ...result, mappingError: null, questions: questionnaire.listQuestions() };
}
