import { once } from 'node:events';

import {
  buildCompletion,
  MODEL_SERVER_NAMES,
  startModelServer,
} from '@workout-meal-log/test/support/modelServer';
import { describe, expect, onTestFinished, test } from 'vitest';

import type { ModelRequest } from '../../services/CoachModel';
import { createOpenAiCoachModel } from './openAiCoachModel';

const TEXT_REPLY = { text: 'Hello.', toolCalls: [] };
const TOOL_CALL = { id: 'call_1', name: 'showExercise', argumentsJson: '{"exercise":"plank"}' };

function buildRequest(): ModelRequest {
  return {
    messages: [{ role: 'user', text: 'Hi' }],
    tools: [{ name: 'showExercise', description: 'Shows it', parameters: { type: 'object' } }],
    signal: new AbortController().signal,
  };
}

async function connectModel(
  createResponse: Parameters<typeof startModelServer>[0] = () =>
    Response.json(buildCompletion('vLLM', TEXT_REPLY)),
) {
  const { baseUrl, requests, stop } = await startModelServer(createResponse);
  onTestFinished(() => stop());
  return {
    requests,
    model: createOpenAiCoachModel({ baseUrl, modelName: 'local', apiKey: 'key' }),
  };
}

describe.each(MODEL_SERVER_NAMES)('%s', (serverName) => {
  test('returns a text reply', async () => {
    const { model } = await connectModel(() =>
      Response.json(buildCompletion(serverName, TEXT_REPLY)),
    );

    expect(await model.generateReply(buildRequest())).toEqual({ text: 'Hello.', toolCalls: [] });
  });

  test('returns a tool call', async () => {
    const completion = buildCompletion(serverName, { text: '', toolCalls: [TOOL_CALL] });
    const { model } = await connectModel(() => Response.json(completion));

    expect(await model.generateReply(buildRequest())).toEqual({ text: '', toolCalls: [TOOL_CALL] });
  });
});

test('sends the configured model name and key with the tools', async () => {
  const { model, requests } = await connectModel();

  await model.generateReply(buildRequest());

  expect(requests).toMatchObject([
    {
      authorization: 'Bearer key',
      body: { model: 'local', tools: [{ type: 'function', function: { name: 'showExercise' } }] },
    },
  ]);
});

test('sends a photo as a JPEG data URI', async () => {
  const { model, requests } = await connectModel();

  await model.generateReply({
    ...buildRequest(),
    messages: [{ role: 'user', text: 'Lunch', jpeg: Buffer.from('abc') }],
  });

  expect(requests[0]?.body).toHaveProperty(
    'messages.0.content.0.image_url.url',
    'data:image/jpeg;base64,YWJj',
  );
});

test('sends a tool result with the id of its call', async () => {
  const { model, requests } = await connectModel();

  await model.generateReply({
    ...buildRequest(),
    messages: [
      { role: 'assistant', text: '', toolCalls: [TOOL_CALL] },
      { role: 'tool', toolCallId: 'call_1', text: 'Done' },
    ],
  });

  expect(requests[0]?.body).toMatchObject({
    messages: [{ tool_calls: [{ id: 'call_1' }] }, { tool_call_id: 'call_1', content: 'Done' }],
  });
});

test('removes reasoning that the server left in the content', async () => {
  const completion = buildCompletion('Ollama', {
    text: '<think>Hm.</think>\nHello.',
    toolCalls: [],
  });
  const { model } = await connectModel(() => Response.json(completion));

  expect((await model.generateReply(buildRequest())).text).toBe('Hello.');
});

test.each([
  ['llama.cpp loading its model', 'coachBusy', 503, 'unavailable_error'],
  ['a full Ollama or vLLM queue', 'coachBusy', 503, 'api_error'],
  ['the rate limit of a proxy', 'coachBusy', 429, 'rate_limit_error'],
  ['a context overflow', 'coachUnavailable', 400, 'exceed_context_size_error'],
  ['an unknown model name', 'coachUnavailable', 404, 'NotFoundError'],
])('reports %s as %s, without the server’s message', async (_cause, code, status, type) => {
  const { model } = await connectModel(() =>
    Response.json({ error: { type, message: 'Prompt: Hi' } }, { status }),
  );

  await expect(model.generateReply(buildRequest())).rejects.toMatchObject({
    code,
    message: `The model server returned status ${status}`,
  });
});

test.each([
  ['a refusal', 'coachRefused', { message: { refusal: 'No.' }, finish_reason: 'stop' }],
  [
    'a filtered reply',
    'coachRefused',
    { message: { content: '' }, finish_reason: 'content_filter' },
  ],
  [
    'a truncated reply',
    'coachUnavailable',
    { message: { content: 'You sh' }, finish_reason: 'length' },
  ],
  ['an empty reply', 'coachUnavailable', { message: { content: ' ' }, finish_reason: 'stop' }],
  ['a malformed response', 'coachUnavailable', { text: 'Hello.' }],
])('reports %s as %s', async (_cause, code, choice) => {
  const { model } = await connectModel(() => Response.json({ choices: [choice] }));

  await expect(model.generateReply(buildRequest())).rejects.toMatchObject({ code });
});

test('reports a timeout when the signal aborts', async () => {
  const { model } = await connectModel(async (_body, signal) => {
    await once(signal, 'abort');
    return new Response();
  });

  const reply = model.generateReply({ ...buildRequest(), signal: AbortSignal.timeout(200) });

  await expect(reply).rejects.toMatchObject({ code: 'coachTimeout' });
});
