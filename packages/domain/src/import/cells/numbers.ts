import type { Answer } from '../questions';

type DecimalSeparator = Answer<'decimalSeparator'>;

const MAX_QUANTITY_LENGTH = 50;

/** A plain number with an optional exponent, or a number whose thousands are grouped. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^[-+]?(\d*(\.\d*)?(e[-+]?\d+)?|[1-9]\d{0,2}([,'’ ]\d{3})+(\.\d*)?)$/,
  comma: /^[-+]?(\d*(,\d*)?(e[-+]?\d+)?|[1-9]\d{0,2}([.'’ ]\d{3})+(,\d*)?)$/,
};
const TERM_PATTERN = /([-+]?[.,]?\d[\d.,'’ ]*(?:e[-+]?\d+)?)(\D*)/g;
/** The unit of a number that follows another unit and states none, as in `1h30` and `12st 5`. */
const SUBUNIT_NAMES = new Map([
  ['h', 'min'],
  ['min', 's'],
  ['st', 'lb'],
]);

/** A number and the unit written after it, which is empty when there is none. */
export interface Term {
  value: number;
  unitName: string;
}

/** Splits `1h 41m` into two terms. Returns none when the text does not start with a number. */
function splitTerms(text: string): { numberText: string; unitName: string }[] {
  if (text.length > MAX_QUANTITY_LENGTH) return [];
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace('−', '-')
    .replace(/^[~≈] ?/, '');
  const matches = [...normalizedText.matchAll(TERM_PATTERN)];
  if (matches[0]?.index !== 0) return [];
  return matches.map(([, numberText = '', unitName = '']) => ({
    numberText: numberText.trim(),
    unitName: unitName.trim(),
  }));
}

function parseNumber(numberText: string, separator: DecimalSeparator): number | null {
  if (!NUMBER_PATTERNS[separator].test(numberText)) return null;
  const groupSeparators = separator === 'point' ? /[,'’ ]/g : /[.'’ ]/g;
  return Number(numberText.replace(groupSeparators, '').replace(',', '.'));
}

/** Returns the only separator with which `text` is a number, or `null`. */
export function inferDecimalSeparator(text: string): DecimalSeparator | null {
  const [term] = splitTerms(text);
  if (!term) return null;
  const isPointNumber = NUMBER_PATTERNS.point.test(term.numberText);
  if (isPointNumber === NUMBER_PATTERNS.comma.test(term.numberText)) return null;
  return isPointNumber ? 'point' : 'comma';
}

/** `getSeparator` is called only for a number that has two readings, such as `1,240`. */
export function parseTerms(text: string, getSeparator: () => DecimalSeparator): Term[] | null {
  const terms: Term[] = [];
  for (const { numberText, unitName } of splitTerms(text)) {
    const point = parseNumber(numberText, 'point');
    const comma = parseNumber(numberText, 'comma');
    const isAmbiguous = point !== null && comma !== null && point !== comma;
    const value = isAmbiguous ? parseNumber(numberText, getSeparator()) : (point ?? comma);
    if (value === null || !Number.isFinite(value)) return null;
    const subunitName = SUBUNIT_NAMES.get(terms.at(-1)?.unitName ?? '') ?? '';
    terms.push({ value, unitName: unitName || subunitName });
  }
  const isUnitMissing = terms.length > 1 && terms.some(({ unitName }) => unitName === '');
  return terms.length === 0 || isUnitMissing ? null : terms;
}

/** A column that also has `1:05:30` or `48:10` writes minutes first in `1:30`. */
export function inferClockFormat(text: string): Answer<'clockFormat'> | null {
  return /^(\d+:\d+|2[4-9]|[3-9]\d):\d/.test(text) ? 'm:ss' : null;
}

/** An activity that an app recorded as `0:45` took 45 minutes. */
export function inferActivityClockFormat(text: string): Answer<'clockFormat'> | null {
  return /^0:[1-5]\d$/.test(text) ? 'h:mm' : null;
}

/** Parses `1:05:30.5`. `getFormat` is called only for two whole numbers, such as `1:30`. */
export function parseClockTerms(
  text: string,
  getFormat: () => Answer<'clockFormat'>,
): Term[] | null {
  if (!/^\d{1,4}(:[0-5]?\d){1,2}([.,]\d+)?$/.test(text)) return null;
  const values = text.replace(',', '.').split(':').map(Number);
  const startsWithHours = values.length === 3 || (!/[.,]/.test(text) && getFormat() === 'h:mm');
  const unitNames = startsWithHours ? ['h', 'min', 's'] : ['min', 's'];
  return unitNames.map((unitName, index) => ({ value: values[index] ?? 0, unitName }));
}
