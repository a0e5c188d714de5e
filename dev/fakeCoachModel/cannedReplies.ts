import type { ModelReply } from '@workout-meal-log/server/src/services/CoachModel';

import { createTextReply } from './fakeReply';

export const NOT_UNDERSTOOD_TEXT =
  'I didn’t understand that. I’m a simple stand-in for the AI coach, so try one plain request, like “plan two runs next week”, “I had a banana” or “I ran 5 km in 28 min”.';

const CANNED_REPLIES = [
  {
    pattern: /^(hi|hey|hello|help)( coach| there)?\W*$|^(who|what) (are|can) you\b|^are you\b/,
    text: 'I’m an AI coach, not a person. I can plan your training, log food, workouts and weight, compare sessions and show you how to do an exercise.',
  },
  {
    pattern: /^(undo|never ?mind|scratch that)\b/,
    text: 'Nothing is saved until you accept a card. To take one back, tap Undo on it.',
  },
  {
    pattern: /^(actually|no|sorry|oops)\W+(it|that|i) (was|were|meant|had)\b/,
    text: 'Tap Change on the card to correct it, or send me the whole entry again.',
  },
  {
    pattern: /\b(change|set|lower|raise) my (\w+ )?(goal|target)\b/,
    text: 'I can’t change your targets. You can, in Profile.',
  },
  {
    pattern: /^(what|show).*\bmy .*\b(best|records?|prs?|pbs?|heaviest|fastest|longest)\b/,
    text: 'Your all-time records are in Progress.',
  },
  {
    pattern: /^add [\d.]+ ?(kg|lbs?) to\b|\bby [\d.]+ ?(kg|lbs?)\b/,
    text: 'Tell me the new weight, like “change bench press to 85 kg”.',
  },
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
    pattern:
      /^(make|move|cancel|clear|delete|skip) (everything|all|(this|next|my|the) week|my (runs|workouts))\b/,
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
    pattern: /\d ?(k?cals?|calories)\b/,
    text: 'I take calories from the food catalog. To log your own numbers, add the food in Food.',
  },
  {
    pattern: /^(i )?(only )?slept [^,]*$/,
    text: 'I can’t log sleep. You can add a night on the Sleep screen.',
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
