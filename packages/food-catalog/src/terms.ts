import { deburr } from 'es-toolkit';
import pluralize from 'pluralize';

const MIN_PLURAL_LENGTH = 4;
const MIN_STEMMED_LENGTH = 5;

/** Lowercases `text`, and removes its accents and apostrophes. */
export function foldText(text: string): string {
  return deburr(text).toLowerCase().replace(/['’]/g, '');
}

/**
 * Reduces a folded word to the form that is indexed. "berry", "berries" and the unfinished
 * "berrie" all become "berri", so results do not vanish while a plural is being typed.
 */
export function stemWord(word: string): string {
  const isPlural = word.length >= MIN_PLURAL_LENGTH && word.endsWith('s');
  const singular = isPlural ? pluralize.singular(word) : word;
  if (singular.length < MIN_STEMMED_LENGTH) return singular;
  return singular.replace(/([^aeiou])(?:y|ie)$/, '$1i').replace(/oe$/, 'o');
}

/** A term holds only a-z and 0-9, so it is never an operator in an FTS query. */
export function extractTerms(text: string): string[] {
  const words = foldText(text).match(/[a-z]+|\d+/g) ?? [];
  return words.map(stemWord);
}

const CONNECTING_TERMS = new Set(['a', 'an', 'and', 'n', 'of', 'the', 'with']);

/** Leaves out the connecting words, which names spell in many ways ("mac & cheese"). */
export function extractSearchTerms(text: string): string[] {
  const terms = extractTerms(text);
  const searchTerms = terms.filter((term) => !CONNECTING_TERMS.has(term));
  return searchTerms.length > 0 ? searchTerms : terms;
}

/** Returns the key of `text` in the `foodPhrases` table. */
export function toPhrase(text: string): string {
  return extractTerms(text.replace(/&/g, ' and ').replace(/%/g, ' percent ')).join(' ');
}
