import { deburr } from 'es-toolkit';
import pluralize from 'pluralize';

const MIN_PLURAL_LENGTH = 4;
const MIN_STEMMED_LENGTH = 5;

/** Spellings in the names of many foods. A pattern also matches the unfinished word. */
const SPELLING_VARIANTS = [
  { pattern: /^chill/, replacement: 'chil' },
  { pattern: /^choc$/, replacement: 'chocolate' },
  { pattern: /^doughn/, replacement: 'don' },
  { pattern: /^omelette?$/, replacement: 'omelet' },
  { pattern: /^pitt/, replacement: 'pit' },
  { pattern: /^yogh/, replacement: 'yog' },
];

function unifySpelling(word: string): string {
  const variant = SPELLING_VARIANTS.find(({ pattern }) => pattern.test(word));
  return variant ? word.replace(variant.pattern, variant.replacement) : word;
}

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
  const singular = unifySpelling(isPlural ? pluralize.singular(word) : word);
  if (singular.length < MIN_STEMMED_LENGTH) return singular;
  return singular.replace(/([^aeiou])(?:y|ie)$/, '$1i').replace(/(o|ch)e$/, '$1');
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
