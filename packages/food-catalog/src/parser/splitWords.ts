import { mean } from 'es-toolkit';

import { foldText, stemWord, toPhrase } from '../terms';
import type { GrammarMeaning } from './words/grammar';
import { FRACTION_CHARACTERS } from './words/numberWords';

export interface TextSpan {
  start: number;
  end: number;
}

export interface Word extends TextSpan {
  /** The folded spelling, for looking up grammar. */
  spelling: string;
  /** The stemmed spelling, for looking up foods. */
  term: string;
  /** Present where the characters alone decide the meaning, as in a number. */
  meaning?: GrammarMeaning;
}

interface WordRule {
  pattern: RegExp;
  readMeaning?: (text: string) => GrammarMeaning;
}

function toDigits(value: number): GrammarMeaning {
  return { kind: 'number', value, notation: 'digits' };
}

function toPreparation(text: string): GrammarMeaning {
  return { kind: 'preparation', preparation: { words: [text] } };
}

function readFraction(text: string): GrammarMeaning {
  const [numerator, denominator] = text.split(/[/⁄]/);
  const value = FRACTION_CHARACTERS.get(text) ?? Number(numerator) / Number(denominator);
  return { kind: 'number', value, notation: 'fraction' };
}

// The first rule that matches wins. Characters that match none, such as brackets, separate words.
const WORD_RULES: WordRule[] = [
  {
    // A time of day.
    pattern: /\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\d{1,2}:\d\d/,
    readMeaning: () => ({ kind: 'filler' }),
  },
  // An energy value is one unknown word, so that its number is not read as a count.
  { pattern: /\d{1,5} ?(?:calories|k?cals?|kj)\b/ },
  {
    pattern: /\d{1,3}(?:\.\d)? ?(?:%|percent\b)/,
    readMeaning: toPreparation,
  },
  {
    // The ratio of lean to fat in ground meat, such as 93/7.
    pattern: /[7-9]\d\/\d{1,2}\b/,
    readMeaning: (text) => toPreparation(`${text.slice(0, 2)}%`),
  },
  // A "12 inch pizza" is one pizza.
  { pattern: /\d{1,2}[ -]?(?:inch\b|["”])/, readMeaning: () => ({ kind: 'article' }) },
  { pattern: /\d{1,2}[/⁄]\d+|[½⅓⅔¼¾⅕⅙⅛⅜⅝⅞]/, readMeaning: readFraction },
  {
    pattern: /\d{1,4}(?:[-–]| to | or )\d+(?![\d/])/,
    readMeaning: (text) => toDigits(mean(text.split(/\D+/).map(Number))),
  },
  // A comma before exactly three digits groups thousands. Any other is a decimal comma.
  {
    pattern: /[1-9]\d?,\d{3}(?!\d)/,
    readMeaning: (text) => toDigits(Number(text.replace(',', ''))),
  },
  {
    pattern: /\d+(?:[.,]\d+)?|\B\.\d+/,
    readMeaning: (text) => toDigits(Number(text.replace(',', '.'))),
  },
  // The full stop of an abbreviation does not end the sentence.
  { pattern: /(?:approx|fl|lbs?|oz|pcs|tbsp|tsp)\./ },
  { pattern: /w\/(?:o\b)?/ },
  { pattern: /[a-zà-öø-ɏß](?:[a-zà-öø-ɏß'’]|[\u0300-\u036f])*/ },
  { pattern: /[,.;:!?\n+&/×*]/ },
  // Other scripts and emoji, which become unmatched words.
  { pattern: /[\u0370-\u1fff\u2150-\u2fff\u3001-\uffff]+/ },
];

const WORD_PATTERN = new RegExp(
  WORD_RULES.map(({ pattern }) => `(${pattern.source})`).join('|'),
  'gi',
);

function toSpelling(text: string): string {
  return text === '&' ? 'and' : foldText(text).replace(/\b\.$/, '');
}

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => {
    const [matchedText, ...groups] = match;
    const meaning = WORD_RULES[groups.indexOf(matchedText)]?.readMeaning?.(matchedText);
    const spelling = toSpelling(matchedText);
    const term = meaning ? toPhrase(spelling) : stemWord(spelling);
    return { start: match.index, end: match.index + matchedText.length, spelling, term, meaning };
  });
}
