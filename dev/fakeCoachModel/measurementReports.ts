import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';
import { compact } from 'es-toolkit';

import { createToolReply } from './fakeReply';
import { findMatch } from './keywords';
import { hasOnlyKnownWords } from './knownWords';
import { findPastDay, PAST_DAY_PATTERN } from './pastDays';

const NAMED_WEIGHT_PATTERN =
  /\b(?:weigh(?:t|ed|-in)?|scales?)\b\D*(\d+(?:[.,]\d+)? ?(?:kg|kilos?|lbs?|pounds)?)/;
const BARE_WEIGHT_PATTERN =
  /(?<![\d.,])(\d{2,3}(?:[.,]\d+)? ?(?:kg|kilos|lbs?|pounds)\b|^\d{2,3}(?:[.,]\d+)?(?= this morning))/;
const WAIST_PATTERN = /\bwaist\D*(\d+(?:[.,]\d+)? ?(?:cm|inches|in\b)?)/;
const PERCENT_PATTERN = /(\d+(?:\.\d+)?) ?(?:%|percent)/;
const MEASUREMENT_WORD_PATTERN =
  /\b(weigh(t|ed)?|scales?|waist|body fat|percent|sa(id|ys)|was|measured|log|add|currently|(down|up) to)\b/g;

export function answerMeasurement(text: string, today: LocalDate): ModelReply | null {
  const weight = findMatch(text, NAMED_WEIGHT_PATTERN) ?? findMatch(text, BARE_WEIGHT_PATTERN);
  const waist = findMatch(text, WAIST_PATTERN);
  const bodyFat = text.includes('body fat') ? findMatch(text, PERCENT_PATTERN) : null;
  const values = compact([weight, waist, bodyFat]);
  const knownPatterns = [PAST_DAY_PATTERN, ...values, MEASUREMENT_WORD_PATTERN];
  if (values.length === 0 || !hasOnlyKnownWords(text, knownPatterns)) return null;

  return createToolReply('logBodyMetric', {
    weight,
    waist,
    bodyFatPct: bodyFat && Number(bodyFat),
    day: findPastDay(text, today),
  });
}
