import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { listExerciseNames } from './exerciseNames';
import { createToolReply } from './fakeReply';
import { DAY_PATTERN, findMatch, listDays } from './keywords';
import { allowRepeats, hasOnlyKnownWords } from './knownWords';
import { findWorkoutName, WORKOUT_NAME_PATTERNS } from './planEditRequests';

const TECHNIQUE_PATTERN =
  /\b(how (do|to|should)|show me|teach me|explain|form|technique|muscles|what('s| is) an?(?! good))\b/;
const OTHER_TOPIC_PATTERN = /\b(history|progress|best|replace|instead|show me my)\b/;
const COMPARISON_PATTERN =
  /\b(compare\w*|affect\w*|versus|vs|stack up|than last)\b|^why (was|did)\b/;
const COMPARISON_WORD_PATTERN =
  /\b(how|did|does|was|last( 2)?|latest|previous|(1|night) before|time|against|sleep|feel|easier|harder|hard|faster|slower|slow|better|worse)\b/;

export function answerTechniqueQuestion(text: string): ModelReply | null {
  if (!TECHNIQUE_PATTERN.test(text) || OTHER_TOPIC_PATTERN.test(text)) return null;
  const exercise =
    listExerciseNames(text)[0] ??
    findMatch(text, /\bhow (?:do i|do you|to) do (?:an? |the )?([a-z -]{1,60})/);
  return exercise ? createToolReply('showExercise', { exercise }) : null;
}

export function answerComparisonRequest(text: string): ModelReply | null {
  const knownPatterns = allowRepeats([
    COMPARISON_PATTERN,
    COMPARISON_WORD_PATTERN,
    DAY_PATTERN,
    ...WORKOUT_NAME_PATTERNS,
  ]);
  if (!COMPARISON_PATTERN.test(text) || !hasOnlyKnownWords(text, knownPatterns)) return null;
  const [day, otherDay] = listDays(text);
  return createToolReply('compareWorkouts', { workout: findWorkoutName(text), day, otherDay });
}
