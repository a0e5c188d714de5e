import { filterTokens, type FoodToken, hasToken, type Token } from './tokens';
import type { FoodSize } from './words/sizes';
import { type FoodUnit, OUNCES_PER_POUND } from './words/units';

/** How much of a food the text states. An empty object means that it states nothing. */
export interface Amount {
  count?: number;
  unit?: FoodUnit;
  size?: FoodSize;
  /** An exact measure, which `count` multiplies. */
  measure?: { value: number; unit: FoodUnit };
}

export function isStated({ count, unit, size, measure }: Amount): boolean {
  return (count ?? unit ?? size ?? measure) !== undefined;
}

function multiplyValues(numbers: { value: number }[]): number {
  return numbers.reduce((product, { value }) => product * value, 1);
}

/**
 * A measure is that of one piece in "2 x 150 g", "two 8 oz steaks" and "2 cans (330 ml)". It is
 * the total in "2 slices of bread (60 g)".
 */
function isMeasurePerPiece(tokens: Token[], valueIndex: number): boolean {
  const hasContainer = filterTokens(tokens, 'unit').some(({ unit }) => unit.isContainer);
  const precedesPiece = !hasToken(tokens.slice(0, valueIndex), 'unit', 'food');
  return hasContainer || precedesPiece || hasToken(tokens, 'times', 'each');
}

function findMeasures(tokens: Token[]): { valueIndex: number; value: number; unit: FoodUnit }[] {
  return tokens.flatMap((token, valueIndex) => {
    const next = tokens[valueIndex + 1];
    if (token.kind !== 'number' || next?.kind !== 'unit' || !next.unit.isMeasure) return [];
    return [{ valueIndex, value: token.value, unit: next.unit }];
  });
}

function readMeasuredAmount(tokens: Token[]): Amount | undefined {
  const measures = findMeasures(tokens);
  const [measure, nextMeasure] = measures;
  if (!measure) return undefined;
  const otherTokens = tokens.filter(
    (_, index) => !measures.some(({ valueIndex }) => valueIndex === index),
  );
  const pieceCount = multiplyValues(filterTokens(otherTokens, 'number'));
  const count = isMeasurePerPiece(tokens, measure.valueIndex) ? pieceCount : 1;
  // Any other second measure restates the first, as in "8 oz (227 g)".
  if (measure.unit.name === 'lb' && nextMeasure?.unit.name === 'oz') {
    const value = measure.value * OUNCES_PER_POUND + nextMeasure.value;
    return { count, measure: { value, unit: nextMeasure.unit } };
  }
  return { count, measure };
}

/** Reads the amount of `head` from the tokens of its clause. */
export function readAmount(tokens: Token[], head: FoodToken): Amount {
  const measuredAmount = readMeasuredAmount(tokens);
  if (measuredAmount) return measuredAmount;

  const numbers = filterTokens(tokens, 'number');
  const unitTokens = filterTokens(tokens, 'unit');
  const size = filterTokens(tokens, 'size')[0]?.size;
  if (numbers.length > 0)
    return { count: multiplyValues(numbers), unit: unitTokens[0]?.unit, size };

  // Without a count, a unit after the food only describes its shape: "carrot sticks".
  const hasArticle = hasToken(tokens, 'article');
  const unit = unitTokens.find((token) => hasArticle || token.start < head.start)?.unit;
  // "A large fries" and "a bit of pizza" do not count pieces.
  const isOnePiece = hasArticle && !head.isPlural && !tokens.some(({ phrase }) => phrase === 'of');
  return { count: isOnePiece ? 1 : undefined, unit, size };
}
