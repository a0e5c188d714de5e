import pluralize from 'pluralize';

import { BRAND_WORDS, DESCRIPTOR_WORDS, FILLER_WORDS } from './neutralWords';
import { MULTIPLIER_WORDS, NUMBER_WORDS } from './numberWords';
import { type Preparation, PREPARATIONS } from './preparations';
import { FOOD_SIZES, type FoodSize } from './sizes';
import { FOOD_UNITS, type FoodUnit } from './units';

const CONNECTORS = [
  {
    connector: 'stop',
    words: ['.', ';', ':', '!', '?', '\n', 'then', 'followed by', 'later', 'but'],
  },
  { connector: 'comma', words: [',', '/'] },
  { connector: 'and', words: ['and', 'n', 'plus', '+', 'as well as', 'alongside'] },
  { connector: 'or', words: ['or', 'nor'] },
  {
    connector: 'with',
    words: [
      'with',
      'w',
      'w/',
      'in',
      'served',
      'topped',
      'filled',
      'dipped',
      'drizzled',
      'sprinkled',
      'covered',
      'tossed',
      'spread with',
      'including',
      'made from',
      'made of',
      'made using',
    ],
  },
  { connector: 'on', words: ['on', 'over', 'on top of', 'on a bed of', 'spread on'] },
  {
    connector: 'without',
    words: [
      'no',
      'not',
      'without',
      'w/o',
      'hold the',
      'minus',
      'skipped',
      'instead of',
      'didnt eat',
      'didnt have',
    ],
  },
] as const;

export type Connector = (typeof CONNECTORS)[number]['connector'];

export interface NumberMeaning {
  kind: 'number';
  value: number;
  notation: 'digits' | 'fraction' | 'word' | 'multiplier';
}

export type GrammarMeaning =
  | NumberMeaning
  | { kind: 'connector'; connector: Connector }
  | { kind: 'unit'; unit: FoodUnit }
  | { kind: 'size'; size: FoodSize }
  | { kind: 'preparation'; preparation: Preparation }
  | { kind: 'article' | 'times' | 'each' | 'extra' | 'brand' | 'descriptor' | 'filler' };

function buildGrammar(): Map<string, GrammarMeaning> {
  const grammar = new Map<string, GrammarMeaning>();

  /** A word keeps its first meaning. */
  function defineWords(words: readonly string[], meaning: GrammarMeaning): void {
    for (const word of words) {
      if (!grammar.has(word)) grammar.set(word, meaning);
    }
  }

  for (const { connector, words } of CONNECTORS) {
    defineWords(words, { kind: 'connector', connector });
  }
  for (const [word, value] of NUMBER_WORDS) {
    defineWords([word], { kind: 'number', value, notation: 'word' });
  }
  for (const [word, value] of MULTIPLIER_WORDS) {
    defineWords([word], { kind: 'number', value, notation: 'multiplier' });
  }
  for (const unit of FOOD_UNITS) {
    const words = [unit.name, ...(unit.aliases ?? [])];
    defineWords([...words, ...words.map((word) => pluralize(word))], { kind: 'unit', unit });
  }
  for (const size of FOOD_SIZES) {
    defineWords([size.name, ...size.aliases], { kind: 'size', size });
  }
  for (const preparation of PREPARATIONS) {
    defineWords(preparation.words, { kind: 'preparation', preparation });
  }
  defineWords(['a', 'an'], { kind: 'article' });
  defineWords(['x', '×', '*', 'times'], { kind: 'times' });
  defineWords(['each', 'apiece'], { kind: 'each' });
  defineWords(['extra', 'side of'], { kind: 'extra' });
  defineWords(BRAND_WORDS, { kind: 'brand' });
  defineWords(DESCRIPTOR_WORDS, { kind: 'descriptor' });
  defineWords(FILLER_WORDS, { kind: 'filler' });
  return grammar;
}

/** The meaning of each word or phrase that is not a food, by its folded spelling. */
export const GRAMMAR = buildGrammar();
