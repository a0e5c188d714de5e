const MAX_IMPORT_FILE_MB = 50;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MB * 1024 * 1024;

const INSPECTED_CHARACTER_COUNT = 1000;

/** The first characters of files that people pick by mistake. */
const OTHER_FILE_TYPES = [
  {
    pattern: /^PK[^ -~]/,
    message: 'This is a zip or Excel file. Unzip it or save it as CSV, then choose the CSV file.',
  },
  {
    pattern: /^\s*(%PDF|<[!?a-z]|\{\s*"|\[\s*[[{"\]])/i,
    message: 'This is not a CSV file. Choose CSV when you export from the other app.',
  },
  {
    pattern: /([\0\uFFFD][^\0\uFFFD]?){8}/,
    message: 'This is not a CSV text file. Save it as “CSV UTF-8”, then try again.',
  },
];

/** The whole file cannot be imported. `message` is shown to the user. */
export class ImportFileError extends Error {
  override name = 'ImportFileError';
}

export function assertImportFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_FILE_BYTES) {
    throw new ImportFileError(
      `This file is larger than ${MAX_IMPORT_FILE_MB} MB. Export a shorter period, then try again.`,
    );
  }
}

export function assertCsvText(text: string): void {
  // A UTF-8 file has at least as many bytes as its text has UTF-16 code units.
  assertImportFileSize(text.length);
  if (!/\S/.test(text)) throw new ImportFileError('This file is empty. Export it again.');

  const prefix = text.slice(0, INSPECTED_CHARACTER_COUNT);
  const fileType = OTHER_FILE_TYPES.find(({ pattern }) => pattern.test(prefix));
  if (fileType) throw new ImportFileError(fileType.message);
}
