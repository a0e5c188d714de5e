import { MAX_NAME_LENGTH } from '@workout-meal-log/domain/fields';
import type { CatalogDatabase } from '@workout-meal-log/food-catalog';
import type { PromptData } from '@workout-meal-log/server/src/features/coach';
import type { LogSummary } from '@workout-meal-log/server/src/features/logTools';
import {
  type CoachModel,
  CoachModelError,
  type ModelMessage,
  type ModelReply,
} from '@workout-meal-log/server/src/services/CoachModel';

import { answerWithCannedReply, NOT_UNDERSTOOD_TEXT } from './cannedReplies';
import { describeLogRows } from './describeLogRows';
import { createTextReply } from './fakeReply';
import { answerFoodQuestion, answerFoodReport, answerMealText, answerPhoto } from './foodRequests';
import { normalizeRequest } from './keywords';
import { answerMeasurement } from './measurementReports';
import { findPastDay } from './pastDays';
import { answerPlanEditRequest } from './planEditRequests';
import { answerPlanRequest } from './planRequests';
import { answerQuestion } from './questions';
import { answerComparisonRequest, answerTechniqueQuestion } from './workoutQuestions';
import { answerWorkoutReport } from './workoutReports';

const CONJUNCTION_PATTERN = /[,.;]? (?:and then|then|and) |[,.;] /gi;
const LOG_DATA_PATTERN = /^<log_data>(.*?)<\/log_data>\n?/s;

/** A request that contains one of these phrases fails, so that each error state can be seen. */
const SIMULATED_FAILURES = [
  { phrase: 'simulate timeout', code: 'coachTimeout' },
  { phrase: 'simulate busy', code: 'coachBusy' },
  { phrase: 'simulate refusal', code: 'coachRefused' },
  { phrase: 'simulate outage', code: 'coachUnavailable' },
] as const;

function splitLogData(text: string): { logData: unknown; request: string } {
  const json = LOG_DATA_PATTERN.exec(text)?.[1] ?? 'null';
  return { logData: JSON.parse(json), request: text.replace(LOG_DATA_PATTERN, '') };
}

function answerReport(catalog: CatalogDatabase, request: string, today: string): ModelReply | null {
  const text = normalizeRequest(request);
  return (
    answerMeasurement(text, today) ??
    answerWorkoutReport(text, today) ??
    answerFoodReport(catalog, request, today)
  );
}

/** "I ate a burrito and then ran 5 km in 30 min". A named day could apply to one or to both. */
function answerTwoReports(
  catalog: CatalogDatabase,
  request: string,
  today: string,
): ModelReply | null {
  if (findPastDay(normalizeRequest(request), today) !== 'today') return null;
  for (const { index, 0: conjunction } of request.matchAll(CONJUNCTION_PATTERN)) {
    const parts = [request.slice(0, index), request.slice(index + conjunction.length)];
    const toolCalls = parts.flatMap((part) => answerReport(catalog, part, today)?.toolCalls ?? []);
    if (toolCalls.length === parts.length) return { text: '', toolCalls };
  }
  return null;
}

/** The order matters: "How do I bench press?" is a question, but not one about the log. */
function answerChatRequest(
  catalog: CatalogDatabase,
  request: string,
  summary: LogSummary,
): ModelReply | null {
  // A longer request cannot be passed on as the name of an entry.
  if (request.length > MAX_NAME_LENGTH) return null;
  const text = normalizeRequest(request);
  return (
    answerWithCannedReply(text) ??
    answerFoodQuestion(catalog, text) ??
    answerTechniqueQuestion(text) ??
    answerComparisonRequest(text) ??
    answerQuestion(text, summary) ??
    answerPlanEditRequest(text, summary) ??
    answerPlanRequest(text, summary.now.weekday) ??
    answerReport(catalog, request, summary.now.date) ??
    answerTwoReports(catalog, request, summary.now.date)
  );
}

/** After "How long did it take?", a duration completes the request before it. */
function joinFollowUp({ recentMessages }: PromptData, request: string): string {
  const [previousRequest, question] = recentMessages.slice(-2);
  const isFollowUp =
    question?.text.startsWith('How long') && /^(about )?\d/.test(normalizeRequest(request));
  return previousRequest && isFollowUp ? `${previousRequest.text}, ${request}` : request;
}

function answerToolResult(messages: ModelMessage[], logData: unknown): ModelReply {
  if (!logData) return createTextReply(NOT_UNDERSTOOD_TEXT);
  const { request } = splitLogData(messages.findLast(({ role }) => role === 'user')?.text ?? '');
  return createTextReply(describeLogRows(logData, normalizeRequest(request)));
}

/** Picks a tool call by keyword and passes on the user's words, so the real tools do the work. */
export function createFakeCoachModel(catalog: CatalogDatabase): CoachModel {
  return {
    async generateReply({ messages }) {
      const message = messages.at(-1);
      const { logData, request } = splitLogData(message?.text ?? '');
      if (message?.role !== 'user') return answerToolResult(messages, logData);

      const failure = SIMULATED_FAILURES.find(({ phrase }) =>
        request.toLowerCase().includes(phrase),
      );
      if (failure) throw new CoachModelError(failure.code, `Simulated ${failure.code}`);
      // Only the meal parser sends no log data.
      if (!logData) return answerMealText(catalog, request);

      // The server serialized this type into the message.
      const data = logData as PromptData;
      if (message.jpeg) return answerPhoto(normalizeRequest(request), data.now.date);
      const reply = answerChatRequest(catalog, joinFollowUp(data, request), data);
      return reply ?? createTextReply(NOT_UNDERSTOOD_TEXT);
    },
  };
}
