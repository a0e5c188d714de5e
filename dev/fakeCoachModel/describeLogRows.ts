import { describeDate } from '@workout-meal-log/domain/coach';
import { compact, omit, round, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { findKeyword, SESSION_TYPE_KEYWORDS } from './keywords';

const MAX_QUOTED_ROW_COUNT = 5;

const rowsSchema = z.object({
  rows: z.array(
    z.object({
      date: z.string(),
      type: z.string().optional(),
      title: z.string().optional(),
      distance: z.string().optional(),
      duration: z.string().optional(),
      asleep: z.string().optional(),
      weight: z.string().optional(),
      waist: z.string().optional(),
      kcal: z.number().optional(),
      foods: z.array(z.string()).default([]),
      exercises: z.array(z.string()).default([]),
    }),
  ),
  omittedRowCount: z.number(),
});

type Row = z.infer<typeof rowsSchema>['rows'][number];

function describeTotal(rows: Row[], question: string): string | null {
  if (/^how (often|many (times|workouts|runs|rides))/.test(question))
    return `${rows.length} in all.`;

  const distances = compact(rows.map(({ distance }) => distance?.replace(',', '')));
  if (!/^how (far|many (km|kilomet|miles))/.test(question) || distances.length === 0) return null;
  const [, unitSymbol] = distances[0]?.split(/\s/) ?? [];
  return `${round(sumBy(distances, parseFloat), 1)} ${unitSymbol ?? ''} in all.`;
}

/** Words the result of `readLog`, keeping the type of workout that `question` names. */
export function describeLogRows(data: unknown, question: string): string {
  const { rows: allRows, omittedRowCount } = rowsSchema.parse(data);
  const namedType = findKeyword(question, SESSION_TYPE_KEYWORDS);
  const rows = allRows.filter(({ type }) => !type || !namedType || type === namedType);
  if (rows.length === 0) return 'I found nothing for those days.';

  const lines = rows
    .slice(0, MAX_QUOTED_ROW_COUNT)
    .map(({ date, kcal, foods, exercises, ...labels }) => {
      const details = [
        ...Object.values(omit(labels, ['type'])),
        kcal && `${kcal.toLocaleString('en-US')} kcal`,
        ...foods,
        ...(rows.length === 1 ? exercises : exercises.slice(0, 1)),
      ];
      return `${describeDate(date)}: ${compact(details).join(', ')}.`;
    });
  const hasMore = rows.length + omittedRowCount > lines.length;
  const total = omittedRowCount === 0 && describeTotal(rows, question);
  return compact([total, ...lines, hasMore && 'Your log has more.']).join('\n');
}
