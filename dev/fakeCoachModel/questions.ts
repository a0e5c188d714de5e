import { describeDate } from '@workout-meal-log/domain/coach';
import { addDays } from '@workout-meal-log/domain/dates';
import { TRAINING_HISTORY_DAYS } from '@workout-meal-log/domain/planner';
import type { LogSummary } from '@workout-meal-log/server/src/features/logTools';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';
import { compact, omit } from 'es-toolkit';
import { z } from 'zod';

import { listExerciseNames } from './exerciseNames';
import { createTextReply, createToolReply } from './fakeReply';
import { findKeyword, type KeywordTable, listDays, SESSION_TYPE_KEYWORDS } from './keywords';

const QUESTION_PATTERN =
  /^(what|what's|how|how's|when|did|do (i|you)|am|is|are|have|should|which|who|show|tell)\b|\b(left|remaining)( today)?\?/;
const MAX_QUOTED_ROW_COUNT = 3;

export const INTRODUCTION =
  'I’m an AI coach, not a person. I can plan your training, log food, workouts and weight, compare sessions and show you how to do an exercise.';

const TOPIC_KEYWORDS: KeywordTable = {
  sleep: /\b(sleep|slept)\b/,
  food: /\b(eat|ate|eaten|food|meals?|breakfast|lunch|dinner)\b/,
  body: /\b(weigh\w*|waist|body fat)\b/,
  plan: /\b(plan\w*|schedule\w*|next|tomorrow|do i have|should i (do|train))\b/,
  workouts: /\b(workouts?|work out|train\w*|runs?|ran|rides?|lift\w*)\b/,
};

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

function answerNutritionQuestion(
  text: string,
  { eatenToday, remainingToday }: LogSummary,
): string | null {
  if (!/\b(protein|calories|kcal|carbs|macros|should i (have|eat))\b/.test(text)) return null;
  if (!remainingToday)
    return `You’ve had ${eatenToday.kcal} kcal and ${eatenToday.proteinG} g of protein today.`;

  const proteinG = Math.max(0, remainingToday.proteinG);
  const balance = `You have ${Math.max(0, remainingToday.kcal).toLocaleString('en-US')} kcal and ${proteinG} g of protein left today.`;
  if (text.includes('should i'))
    return `${balance} A salmon fillet with rice and greens covers about 40 g.`;
  if (!text.includes('protein')) return balance;
  return proteinG > 0
    ? `${proteinG} g. A salmon fillet at dinner covers about 33 g.`
    : 'You’ve met today’s protein target.';
}

function answerTrendQuestion(text: string, { weight }: LogSummary): string | null {
  if (!weight || !/\b(trend\w*|losing|gaining|on track|my weight|progress)\b/.test(text))
    return null;
  const change =
    weight.changePerWeek && `, changing by ${weight.changePerWeek.replace('-', '−')} a week`;
  return `Your trend weight is ${weight.trend}${change ?? ''}.`;
}

export function answerQuestion(text: string, summary: LogSummary): ModelReply | null {
  const isReport = /^did (?!i\b|my\b)/.test(text) && !text.includes('?');
  if (!QUESTION_PATTERN.test(text) || isReport) return null;

  const [day] = listDays(text.replace(/(sleep|slept) last night/, 'today'));
  const isAboutToday = (day ?? 'today') === 'today' && !text.includes('week');
  const answer =
    (isAboutToday ? answerNutritionQuestion(text, summary) : null) ??
    answerTrendQuestion(text, summary);
  if (answer) return createTextReply(answer);

  const [exercise] = listExerciseNames(text);
  if (exercise) {
    const firstDay = addDays(summary.now.date, -TRAINING_HISTORY_DAYS);
    return createToolReply('readLog', { topic: 'workouts', exercise, firstDay });
  }
  const topic = findKeyword(text, TOPIC_KEYWORDS);
  return topic
    ? createToolReply('readLog', { topic, firstDay: day, lastDay: day })
    : createTextReply(INTRODUCTION);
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
        exercises[0],
      ];
      return `${describeDate(date)}: ${compact(details).join(', ')}.`;
    });
  const otherCount = rows.length + omittedRowCount - lines.length;
  return compact([...lines, otherCount > 0 && `And ${otherCount} more.`]).join('\n');
}
