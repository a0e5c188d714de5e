import { MEALS } from '@workout-meal-log/domain/nutrition';
import { xor } from 'es-toolkit';

import { isKnownTerm } from '../search/vocabulary';
import { findClosestTerm } from '../spelling';
import { stemWord } from '../terms';
import type { Lexicon } from './lexicon';
import type { Word } from './splitWords';
import { GRAMMAR } from './words/grammar';

const MIN_LENGTH_FOR_ANY_EDIT = 6;
const MIN_GRAMMAR_CANDIDATE_LENGTH = 5;

const GRAMMAR_WORDS = new Set([...GRAMMAR.keys()].flatMap((phrase) => phrase.split(' ')));
// Other fillers are no candidates: an unknown food that resembles one would vanish unreported.
const GRAMMAR_CANDIDATES = [...GRAMMAR]
  .filter(([word, { kind }]) => kind !== 'filler' || MEALS.some((meal) => meal === word))
  .map(([word]) => word)
  .filter((word) => word.length >= MIN_GRAMMAR_CANDIDATE_LENGTH);

/**
 * One changed letter turns many short words into a food ("park", "pork"). A short word may
 * therefore only lack a letter, or have the same letters as the candidate.
 */
function isSafeCorrection(spelling: string, candidate: string): boolean {
  if (spelling.length >= MIN_LENGTH_FOR_ANY_EDIT || candidate.length > spelling.length) return true;
  return xor(Array.from(spelling), Array.from(candidate)).length === 0;
}

/** Fixes a small typo. A correctly spelled word, and one that resembles nothing, is unchanged. */
export function correctWord(lexicon: Lexicon, word: Word): Word {
  const { spelling, term } = word;
  const initial = term.charAt(0);
  const foodTerms = lexicon.termsByInitial[initial] ?? [];
  if (word.meaning || GRAMMAR_WORDS.has(spelling) || foodTerms.includes(term)) return word;

  const grammarWords = GRAMMAR_CANDIDATES.filter((candidate) => candidate.startsWith(initial));
  const candidates = [...foodTerms, ...grammarWords].filter((candidate) =>
    isSafeCorrection(spelling, candidate),
  );
  const correction = findClosestTerm(term, candidates) ?? findClosestTerm(spelling, candidates);
  if (correction === undefined || isKnownTerm(lexicon.database, term)) return word;
  return { ...word, spelling: correction, term: stemWord(correction) };
}
