import { minBy, range } from 'es-toolkit';

import { correctWord } from './correctWord';
import type { Lexicon } from './lexicon';
import { splitWords, type Word } from './splitWords';
import type { Meaning, Token } from './tokens';
import { GRAMMAR } from './words/grammar';

const MAX_PHRASE_WORD_COUNT = 5;

// One long food name costs less than its parts: "half and half" is not two fractions, and
// "roast chicken thigh" is not "roast chicken" and an unknown word.
const TOKEN_COSTS = { grammar: 2, food: 3, unknown: 20 };

/** A linked list of tokens that covers the text from some word to its end. */
interface Reading {
  token: Token;
  rest: Reading | undefined;
  totalCost: number;
}

function getCost({ kind }: Token): number {
  return kind === 'food' || kind === 'unknown' ? TOKEN_COSTS[kind] : TOKEN_COSTS.grammar;
}

function findMeaning(lexicon: Lexicon, words: Word[], phrase: string): Meaning | undefined {
  const spelling = words.map((word) => word.spelling).join(' ');
  const grammarMeaning = GRAMMAR.get(spelling);
  if (grammarMeaning) return grammarMeaning;
  const match = lexicon.findByPhrase(phrase);
  const isPlural = spelling.endsWith('s') && !phrase.endsWith('s');
  if (match) return { kind: 'food', match, isPlural };
  if (words.length > 1) return undefined;
  return words[0]?.meaning ?? { kind: 'unknown' };
}

function readToken(lexicon: Lexicon, words: Word[]): Token | undefined {
  const phrase = words.map((word) => word.term).join(' ');
  const meaning = findMeaning(lexicon, words, phrase);
  if (!meaning) return undefined;
  return { ...meaning, phrase, start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
}

/** Finds the cheapest reading by dynamic programming. A longer first token wins a tie. */
function findBestReading(lexicon: Lexicon, words: Word[]): Reading | undefined {
  const readingByIndex = new Map<number, Reading | undefined>();
  for (const startIndex of range(words.length).reverse()) {
    const maxEndIndex = Math.min(words.length, startIndex + MAX_PHRASE_WORD_COUNT);
    const readings = range(maxEndIndex, startIndex, -1).flatMap((endIndex) => {
      const token = readToken(lexicon, words.slice(startIndex, endIndex));
      const rest = readingByIndex.get(endIndex);
      return token ? [{ token, rest, totalCost: getCost(token) + (rest?.totalCost ?? 0) }] : [];
    });
    readingByIndex.set(
      startIndex,
      minBy(readings, (reading) => reading.totalCost),
    );
  }
  return readingByIndex.get(0);
}

export function tokenizeText(lexicon: Lexicon, text: string): Token[] {
  const words = splitWords(text).map((word) => correctWord(lexicon, word));
  const tokens: Token[] = [];
  for (let reading = findBestReading(lexicon, words); reading; reading = reading.rest) {
    const { token } = reading;
    // Brackets after a food list its contents, as in "omelette (3 eggs, cheese)".
    const opensBracket = text[token.start - 1] === '(' && tokens.at(-1)?.kind === 'food';
    if (opensBracket && (token.kind === 'food' || token.kind === 'number')) {
      tokens.push({
        kind: 'connector',
        connector: 'with',
        phrase: '(',
        start: token.start - 1,
        end: token.start,
      });
    }
    tokens.push(token);
  }
  return tokens;
}
