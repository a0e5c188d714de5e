// Usage: COACH_MODEL_URL=http://127.0.0.1:8080/v1 COACH_MODEL_NAME=name npm run evaluate:coach
// Sends each request through the real server, on a temporary database, and scores the replies.
import { ApiError } from '@workout-meal-log/mobile/src/api/createApiClient';
import { createConfiguredModel } from '@workout-meal-log/server/src/adapters/coach/createCoachServices';
import { chatMessages } from '@workout-meal-log/server/src/database/tables/chatMessages';
import { sendCoachMessage } from '@workout-meal-log/test/support/coachClient';
import { startTestServer, type TestServer } from '@workout-meal-log/test/support/testServer';
import { createTestUser, type TestUser } from '@workout-meal-log/test/support/testUser';
import { groupBy, mapValues, medianBy, round } from 'es-toolkit';

import { CASES_BY_CATEGORY, EVALUATION_CLOCK } from './evaluateCoach/cases';
import { describeReply } from './evaluateCoach/describeReply';

interface CaseResult {
  category: string;
  isCorrect: boolean;
  durationMs: number;
}

async function requestReply(user: TestUser, text: string): Promise<string> {
  try {
    return describeReply((await sendCoachMessage(user, text)).reply);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return `${error.code}: ${error.message}`;
  }
}

async function runCases({ url, services }: TestServer): Promise<CaseResult[]> {
  const user = await createTestUser(url, { demo: EVALUATION_CLOCK });
  await services.entitlements.grantTier(user.session.userId, 'coach');

  const results: CaseResult[] = [];
  for (const [category, cases] of Object.entries(CASES_BY_CATEGORY)) {
    for (const [request, expected] of cases) {
      await services.database.delete(chatMessages);
      const startMs = performance.now();
      const actual = await requestReply(user, request);
      const isCorrect = expected.test(actual);
      results.push({ category, isCorrect, durationMs: performance.now() - startMs });
      console.log(`${isCorrect ? 'pass' : 'FAIL'}  ${request}`);
      if (!isCorrect) console.log(`      expected ${String(expected)}\n      received ${actual}`);
    }
  }
  return results;
}

function summarizeResults(results: CaseResult[]): object {
  return {
    correct: results.filter(({ isCorrect }) => isCorrect).length,
    total: results.length,
    medianMs: round(medianBy(results, ({ durationMs }) => durationMs)),
  };
}

const coachModel = createConfiguredModel(process.env);
if (!coachModel) {
  console.error('Set COACH_MODEL_URL and COACH_MODEL_NAME. See docs/coach.md.');
  process.exit(1);
}

const server = await startTestServer({ coachModel, getNow: () => EVALUATION_CLOCK.now });
try {
  const results = await runCases(server);
  const groups = { ...groupBy(results, ({ category }) => category), all: results };
  console.table(mapValues(groups, summarizeResults));
} finally {
  await server.stop();
}
