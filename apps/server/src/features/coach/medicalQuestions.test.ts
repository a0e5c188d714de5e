import { expect, test } from 'vitest';

import { isMedicalQuestion } from './medicalQuestions';

test.each([
  'I get chest pain when I run',
  'Why does my knee hurt?',
  'what dose of metformin is right for me',
  'Is my ankle sprained or fractured?',
])('treats "%s" as medical', (text) => {
  expect(isMedicalQuestion(text)).toBe(true);
});

test.each([
  'How do I do a medicine ball slam?',
  'My knee hurts, can you move my run to Friday?',
  'How many calories are in a pain au chocolat?',
  'Plan a chest day',
])('passes "%s" to the model', (text) => {
  expect(isMedicalQuestion(text)).toBe(false);
});
