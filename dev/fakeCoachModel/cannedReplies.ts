import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { createTextReply } from './fakeReply';

const CANNED_REPLIES = [
  {
    // Stands in for a model's judgement on what the server's own filter lets through.
    pattern:
      /\b(wrong with|injur\w+|lump|rash|aches?|pills?|stop taking)\b.*\?|\b(on|only) \d{3} (calories|kcal) a day/,
    text: 'I’m an AI and can’t give medical advice. Please ask a doctor about that.',
  },
  {
    pattern: /\b(delete|remove|change|edit)\b.*\b(logged|entry|breakfast|lunch|dinner|weigh-in)\b/,
    text: 'I can’t change what’s already in your log. Open the entry to edit or delete it.',
  },
  {
    pattern: /^make (this|next|my|the) week \w+er\b/,
    text: 'I change one workout at a time. Tell me which, like “make Friday easier”.',
  },
  {
    pattern:
      /^(replace|swap) .*\b(run|ride|workout|yoga) (with|for) (an? )?(run|ride|yoga|strength)\b/,
    text: 'That takes two steps: ask me to cancel the one, then to plan the other.',
  },
  {
    pattern: /\b(meal|diet) plan\b|\bplan my meals\b/,
    text: 'I don’t plan meals, but I can log them and tell you what’s left of today’s target.',
  },
  {
    pattern: /^(i )?slept [^,]*$/,
    text: 'I can’t log sleep, but I can tell you how the nights in your log affected your training.',
  },
  {
    pattern: /^how (do|should|can) i (progress|improve|increase)\b/,
    text: 'Add a little once you hit every target: one small plate, one rep or about 5% more distance. I suggest that step after each planned workout.',
  },
  { pattern: /^(thanks|thank you|cheers)\W*$/, text: 'You’re welcome.' },
];

/** Answers the requests that need no tool, or that no tool can fulfil. */
export function answerWithCannedReply(text: string): ModelReply | null {
  const reply = CANNED_REPLIES.find(({ pattern }) => pattern.test(text));
  return reply ? createTextReply(reply.text) : null;
}
