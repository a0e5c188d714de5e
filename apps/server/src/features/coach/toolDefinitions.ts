import { memoize } from 'es-toolkit';
import { z } from 'zod';

import type { ModelTool } from '../../services/CoachModel';
import type { LogTool } from '../logTools';

// Bounds and defaults would cost hundreds of tokens in every prompt. Validation still applies them.
const OMITTED_KEYWORDS = new Set([
  '$schema',
  'default',
  'exclusiveMinimum',
  'maximum',
  'maxItems',
  'maxLength',
  'minimum',
  'minItems',
  'minLength',
]);

const jsonObjectSchema = z.record(z.string(), z.unknown());

/** Every property is required and optional ones are nullable, which all model servers support. */
export const getToolDefinition = memoize(
  ({ name, description, inputSchema }: LogTool): ModelTool => {
    const compactJson = JSON.stringify(z.toJSONSchema(inputSchema), (key, value: unknown) =>
      OMITTED_KEYWORDS.has(key) ? undefined : value,
    );
    return { name, description, parameters: jsonObjectSchema.parse(JSON.parse(compactJson)) };
  },
);
