import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;

// PostgreSQL cannot store a NUL character or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable character');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');
export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
