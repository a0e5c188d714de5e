import { addDays } from '@workout-meal-log/domain/dates';
import type { Nutrients } from '@workout-meal-log/domain/nutrition';
import { TRAINING_HISTORY_DAYS } from '@workout-meal-log/domain/planner';
import type { LogSummary } from '@workout-meal-log/server/src/features/logTools';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { EXERCISE_PATTERN, listExerciseNames } from './exerciseNames';
import { createTextReply, createToolReply } from './fakeReply';
import { DAY_PATTERN, findKeyword, type KeywordTable, listDays } from './keywords';
import { allowRepeats, hasOnlyKnownWords } from './knownWords';
import { findPeriod, PERIOD_PATTERN } from './pastDays';

const QUESTION_PATTERN =
  /^(what|what's|how|how's|when|when's|did (i|my)|do i|am|is|have i|which|show|tell)\b|\b(left|remaining)( today)?\??$/;
const NUTRITION_PATTERN = /\b(protein|calories|kcal|carbs|macros|(should|can) i (have|eat))\b/;
const TREND_PATTERN = /\b(trend\w*|losing|gaining|on track|my weight)\b/;

const TOPIC_KEYWORDS: KeywordTable = {
  sleep: /\b(sleep\w*|slept)\b/,
  food: /\b(eat|eating|ate|eaten|food|meals?|breakfast|lunch|dinner|calories)\b/,
  body: /\b(weigh\w*|waist)\b/,
  plan: /\b(plan\w*|schedule\w*|next|tomorrow|coming up|do i have|should i (do|train)|what's on)\b/,
  workouts: /\b(workouts?|work(ed)? out|train\w*|runs?|ran|rides?|lift\w*|yoga|did i do)\b/,
};

const KNOWN_PATTERNS = [
  PERIOD_PATTERN,
  DAY_PATTERN,
  EXERCISE_PATTERN,
  ...allowRepeats([
    NUTRITION_PATTERN,
    TREND_PATTERN,
    ...Object.values(TOPIC_KEYWORDS),
    /\b(what|how|when|which|show|tell|did|do|does|am|was|have|has|had|been|going|doing|look like)\b/,
    /\b(much|many|far|long|often|times?|km|miles|last|night|lately|recent\w*|history|progress\w*)\b/,
    /\b(left|remaining|still|enough|reach|hit|target|goal)\b/,
  ]),
];

function describeNutrients({ kcal, proteinG, carbsG }: Nutrients, question: string): string {
  const macro = question.includes('carbs')
    ? `${Math.max(0, carbsG)} g of carbs`
    : `${Math.max(0, proteinG)} g of protein`;
  return `${Math.max(0, kcal).toLocaleString('en-US')} kcal and ${macro}`;
}

function describeNutrition(question: string, { eatenToday, remainingToday }: LogSummary): string {
  const intake = `You’ve had ${describeNutrients(eatenToday, question)} today.`;
  if (!remainingToday) return intake;

  const balance = `You have ${describeNutrients(remainingToday, question)} left.`;
  return question.startsWith('what should i')
    ? `${balance} A salmon fillet with rice and greens has about 40 g of protein.`
    : `${intake} ${balance}`;
}

function describeTrend({ weight }: LogSummary): string {
  if (!weight) return 'Log a weigh-in first, and I can tell you your trend.';
  const change =
    weight.changePerWeek && `, changing by ${weight.changePerWeek.replace('-', '−')} a week`;
  return `Your trend weight is ${weight.trend}${change ?? ''}.`;
}

export function answerQuestion(text: string, summary: LogSummary): ModelReply | null {
  if (!QUESTION_PATTERN.test(text) || !hasOnlyKnownWords(text, KNOWN_PATTERNS)) return null;

  const today = summary.now.date;
  const topic = findKeyword(text, TOPIC_KEYWORDS);
  const [day] = listDays(topic === 'sleep' ? text.replace('last night', 'today') : text);
  const { firstDate: firstDay = day, lastDate: lastDay = day } = findPeriod(text, today) ?? {};

  const [exercise] = listExerciseNames(text);
  if (exercise && topic !== 'plan') {
    const days = { firstDay: firstDay ?? addDays(today, -TRAINING_HISTORY_DAYS), lastDay };
    return createToolReply('readLog', { topic: 'workouts', exercise, ...days });
  }
  if ((firstDay ?? 'today') === 'today') {
    if (NUTRITION_PATTERN.test(text)) return createTextReply(describeNutrition(text, summary));
    if (TREND_PATTERN.test(text)) return createTextReply(describeTrend(summary));
  }
  return topic ? createToolReply('readLog', { topic, firstDay, lastDay }) : null;
}
