import type { CatalogDatabase } from '@workout-meal-log/food-catalog';
import type { LogSummary } from '@workout-meal-log/server/src/features/logTools';
import {
  type CoachModel,
  CoachModelError,
  type ModelMessage,
  type ModelReply,
} from '@workout-meal-log/server/src/services/CoachModel';

import {
  answerComparisonRequest,
  answerMeasurement,
  answerTechniqueQuestion,
  answerWorkoutReport,
} from './activityRequests';
import { answerWithCannedReply } from './cannedReplies';
import { createTextReply } from './fakeReply';
import { answerFoodQuestion, answerFoodReport, answerPhoto } from './foodRequests';
import { normalizeRequest } from './keywords';
import { answerPlanEditRequest } from './planEditRequests';
import { answerPlanRequest } from './planRequests';
import { answerQuestion, describeLogRows, INTRODUCTION } from './questions';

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

/** The order matters: "How do I bench press?" is a question, but not one about the log. */
function answerChatRequest(
  catalog: CatalogDatabase,
  request: string,
  summary: LogSummary,
): ModelReply | null {
  const text = normalizeRequest(request);
  return (
    answerWithCannedReply(text) ??
    answerFoodQuestion(catalog, text) ??
    answerTechniqueQuestion(text) ??
    answerComparisonRequest(text) ??
    answerQuestion(text, summary) ??
    answerPlanEditRequest(text, summary) ??
    answerPlanRequest(text, summary.now.weekday) ??
    answerMeasurement(text) ??
    answerWorkoutReport(text) ??
    answerFoodReport(catalog, request, { isMealExpected: false })
  );
}

/** After "How long did it take?", the answer completes the request before it. */
function joinFollowUp(messages: ModelMessage[], request: string): string {
  const isFollowUp = messages.at(-2)?.text.startsWith('How long') ?? false;
  return isFollowUp ? `${messages.at(-3)?.text ?? ''} ${request}` : request;
}

function answerToolResult(messages: ModelMessage[], logData: unknown): ModelReply {
  if (!logData) return createTextReply('I couldn’t work that out. Try saying it another way.');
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
      if (message.jpeg) return answerPhoto(request);

      // Only the meal parser sends no log data. In chat, the server serialized a `LogSummary`.
      const reply = logData
        ? answerChatRequest(catalog, joinFollowUp(messages, request), logData as LogSummary)
        : answerFoodReport(catalog, request, { isMealExpected: true });
      return reply ?? createTextReply(INTRODUCTION);
    },
  };
}
