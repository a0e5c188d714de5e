import { nameSchema } from '@workout-meal-log/domain/fields';
import { FIELDS_BY_KIND, IMPORT_KINDS, importAnswersSchema } from '@workout-meal-log/domain/import';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

const MAX_CSV_SIZE_BYTES = 4 * 1024 * 1024;

export const importInputSchema = z.strictObject({
  csv: z
    .string()
    .refine(
      (csv) => Buffer.byteLength(csv) <= MAX_CSV_SIZE_BYTES,
      'Expected at most 4 MB. Split the file between two dates, and repeat the header row in each part',
    )
    .describe('The unchanged text of the file, with its header row'),
  fileName: nameSchema.default('Assistant import').describe('Shown in the app’s Activity log'),
  previewOnly: z.boolean().default(false).describe('Reports the result without saving it'),
  answers: z
    .strictObject(importAnswersSchema.shape)
    .default({})
    .describe('Units and formats, used only where the file does not state them'),
  rowKind: z
    .enum(IMPORT_KINDS)
    .optional()
    .describe('What one row is, if that is not recognized. sets: one set of an exercise'),
  columns: z
    .record(z.string(), z.enum(uniq(Object.values(FIELDS_BY_KIND).flat())).nullable())
    .optional()
    .describe('The field of each header that is not recognized, or null to skip the column'),
  exerciseMatches: z
    .record(z.string(), nameSchema)
    .optional()
    .describe('The catalog name for names in newExercises, which otherwise become custom ones'),
});

export type ImportInput = z.infer<typeof importInputSchema>;
