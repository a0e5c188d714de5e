import {
  addDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
  localDateSchema,
} from '@workout-meal-log/domain/dates';
import { z } from 'zod';

// About 10,000 tokens of JSON with UUIDs. The strictest client allows 25,000 for a result.
const MAX_PAGE_LENGTH = 24_000;

/** A cursor is opaque to the model, so a bad one gets one message whatever `formatSchema` is. */
export function createCursorSchema(formatSchema: z.ZodType): z.ZodOptional<z.ZodString> {
  return z
    .string()
    .refine((text) => formatSchema.safeParse(text).success, 'Expected a nextCursor of this tool')
    .optional()
    .describe('The nextCursor of the previous page. Repeat the other arguments');
}

export const indexCursorSchema = createCursorSchema(z.string().regex(/^\d{1,9}$/));
export const dateCursorSchema = createCursorSchema(localDateSchema);

/** Omits `null` fields, which would only cost tokens. */
export function serializeResult(result: object): string {
  return JSON.stringify(result, (_key, value: unknown) => value ?? undefined);
}

/** Returns the views of the leading `items` that fit one result, and at least one. */
export function fillPage<Item>(
  items: readonly Item[],
  createView: (item: Item) => object,
): object[] {
  const views: object[] = [];
  let pageLength = 0;
  for (const item of items) {
    const view = createView(item);
    pageLength += serializeResult(view).length;
    if (pageLength > MAX_PAGE_LENGTH && views.length > 0) break;
    views.push(view);
  }
  return views;
}

/** `cursor` matches `indexCursorSchema`. */
export function getPageByIndex<Item>(
  items: readonly Item[],
  cursor: string | undefined,
  createView: (item: Item) => object,
): { views: object[]; nextCursor: string | null } {
  const startIndex = Number(cursor ?? 0);
  const views = fillPage(items.slice(startIndex), createView);
  const nextIndex = startIndex + views.length;
  return { views, nextCursor: nextIndex < items.length ? String(nextIndex) : null };
}

/** Returns up to `maxDayCount` days of `range`, starting at `cursor`. */
export function getPageRange(
  range: DateRange,
  cursor: LocalDate | undefined,
  maxDayCount: number,
): DateRange {
  const firstDate = cursor ?? range.firstDate;
  const dayCount = Math.min(countDaysBetween(firstDate, range.lastDate) + 1, maxDayCount);
  return { firstDate, lastDate: addDays(firstDate, dayCount - 1) };
}

/** Returns the cursor that follows a page of `range` that ends on `lastPageDate`. */
export function getNextDateCursor(range: DateRange, lastPageDate: LocalDate): LocalDate | null {
  return lastPageDate < range.lastDate ? addDays(lastPageDate, 1) : null;
}
