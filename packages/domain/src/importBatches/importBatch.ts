import { z } from 'zod';

import { idSchema, nameSchema } from '../fields';

/**
 * The file that an import came from. The first change of the import's batch creates this row, so
 * its time, actor and status follow from that batch and are not stored.
 */
export const importBatchSchema = z.object({
  id: idSchema,
  fileName: nameSchema,
  /** The data rows of the file. One workout may span many rows. */
  rowCount: z.int32().min(0),
});

export type ImportBatch = z.infer<typeof importBatchSchema>;
