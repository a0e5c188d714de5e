import { takeRightWhile } from 'es-toolkit';

import { filterTokens, type Token } from './tokens';
import type { NumberMeaning } from './words/grammar';

function isAnd(token: Token | undefined): boolean {
  return token?.phrase === 'and';
}

/** "1 1/2" and "twenty five" are sums. "Two thirds" is a product. "2 150" stays two numbers. */
function combineValues(first: NumberMeaning, second: NumberMeaning): number | undefined {
  if (second.notation === 'multiplier') return first.value * second.value;
  const isSpelledSum =
    first.notation !== 'digits' && second.notation === 'word' && second.value < first.value;
  return isSpelledSum || second.notation === 'fraction' ? first.value + second.value : undefined;
}

function mergeAdjacentNumbers(tokens: Token[]): Token[] {
  const merged: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    const previous = merged.at(-1);
    const isBeforeNumber = tokens[index + 1]?.kind === 'number';
    const continuesHundred = isAnd(token) && tokens[index - 1]?.phrase === 'hundred';
    if (isBeforeNumber && (token.kind === 'article' || continuesHundred)) continue;

    if (previous?.kind === 'number' && token.kind === 'number') {
      const value = combineValues(previous, token);
      if (value !== undefined) {
        merged[merged.length - 1] = { ...previous, value, end: token.end };
        continue;
      }
    }
    merged.push(token);
  }
  return merged;
}

/**
 * Tells whether "and a half" continues the amount before it ("two and a half", "a cup and a half
 * of rice", "a banana and a half") or starts the next food ("toast and half a banana").
 */
function continuesAmount(beforeAnd: Token[], afterFraction: Token | undefined): boolean {
  const endsClause = afterFraction === undefined || afterFraction.kind === 'connector';
  return endsClause || filterTokens(beforeAnd, 'food').length === 0;
}

function mergeAddedFractions(tokens: Token[]): Token[] {
  const merged: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    if (token.kind === 'number' && token.value < 1 && isAnd(merged.at(-1))) {
      const clause = takeRightWhile(merged.slice(0, -1), ({ kind }) => kind !== 'connector');
      const count = clause.find(({ kind }) => kind === 'number' || kind === 'article');
      if (count && continuesAmount(clause, tokens[index + 1])) {
        const value = (count.kind === 'number' ? count.value : 1) + token.value;
        merged[merged.indexOf(count)] = { ...count, kind: 'number', notation: 'digits', value };
        merged[merged.length - 1] = { ...token, kind: 'descriptor' };
        continue;
      }
    }
    merged.push(token);
  }
  return merged;
}

/** Turns each number that is written as several words into one token. */
export function mergeNumbers(tokens: Token[]): Token[] {
  return mergeAddedFractions(mergeAdjacentNumbers(tokens));
}
