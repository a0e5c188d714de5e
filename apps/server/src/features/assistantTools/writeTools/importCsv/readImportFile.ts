import { setImmediate } from 'node:timers/promises';

import {
  assignField,
  type ColumnMapping,
  FIELDS_BY_KIND,
  type ImportFile,
  ImportFileError,
  type ImportPreview,
  type ImportQuestion,
  type ImportTask,
  parseImportFile,
  previewImport,
  suggestMapping,
} from '@workout-meal-log/domain/import';

import { readCustomExercises, ToolInputError, type UserLog } from '../../../logTools';
import type { ImportInput } from './importInput';

const MAX_LISTED_HEADER_COUNT = 60;

interface ReadFile {
  file: ImportFile;
  mapping: ColumnMapping | null;
  preview: ImportPreview;
}

/** Lets the server answer other requests between the slices of `task`. */
async function runTask<Result>(task: ImportTask<Result>): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    await setImmediate();
    step = task.next();
  }
  return step.value;
}

async function parseCsv(csv: string): Promise<ImportFile> {
  try {
    return await runTask(parseImportFile(csv));
  } catch (error) {
    if (error instanceof ImportFileError) throw new ToolInputError(`csv: ${error.message}`);
    throw error;
  }
}

function describeHeaders({ columns }: ImportFile): string {
  const headers = columns.slice(0, MAX_LISTED_HEADER_COUNT).map(({ header }) => header);
  return `The headers are ${JSON.stringify(headers)}.`;
}

function describeFields({ kind }: ColumnMapping): string {
  return `It was read as rowKind "${kind}", whose fields are ${FIELDS_BY_KIND[kind].join(', ')}.`;
}

function resolveMapping(
  file: ImportFile,
  { rowKind, columns = {} }: ImportInput,
): ColumnMapping | null {
  if (!file.mapping) return null;

  const isOtherKind = rowKind !== undefined && rowKind !== file.mapping.kind;
  let mapping = isOtherKind ? suggestMapping(file.columns, rowKind) : file.mapping;
  for (const [header, field] of Object.entries(columns)) {
    const columnIndex = file.columns.findIndex((column) => column.header === header);
    if (columnIndex === -1) {
      throw new ToolInputError(`columns has a key that is no header. ${describeHeaders(file)}`);
    }
    if (field !== null && !FIELDS_BY_KIND[mapping.kind].includes(field)) {
      throw new ToolInputError(
        `columns has the field ${field}, which needs another rowKind. ${describeFields(mapping)}`,
      );
    }
    mapping = assignField(mapping, columnIndex, field);
  }
  return mapping;
}

function describeQuestion({ id, title, example, options }: ImportQuestion): string {
  const values = options.map(({ value }) => `"${value}"`).join(' or ');
  return `answers.${id} is required: ${values}. ${title} Example: ${JSON.stringify(example)}. Ask the user if you cannot tell.`;
}

/** @throws ToolInputError naming the argument that answers what the file leaves open. */
export async function readImportFile(log: UserLog, input: ImportInput): Promise<ReadFile> {
  const file = await parseCsv(input.csv);
  const mapping = resolveMapping(file, input);
  const customExercises = await readCustomExercises(log);
  const options = { mapping, answers: input.answers, timeZone: log.timeZone, customExercises };
  const preview = await runTask(previewImport(file, options));

  if (mapping && preview.mappingError) {
    throw new ToolInputError(
      `rowKind and columns are required for this file. ${preview.mappingError} ${describeHeaders(file)} ${describeFields(mapping)}`,
    );
  }
  const openQuestions = preview.questions.filter(({ answer }) => answer === null);
  if (openQuestions.length > 0) {
    throw new ToolInputError(openQuestions.map(describeQuestion).join('\n'));
  }
  return { file, mapping, preview };
}
