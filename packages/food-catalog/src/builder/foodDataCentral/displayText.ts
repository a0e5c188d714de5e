import { MAX_NAME_LENGTH } from '@workout-meal-log/domain/fields';
import { round } from 'es-toolkit';

// An entry's name may join the brand and the product, and both have to fit.
const MAX_BRAND_LENGTH = 50;
const MAX_PRODUCT_LENGTH = MAX_NAME_LENGTH - MAX_BRAND_LENGTH - 10;

const UNIT_BY_CODE = new Map([
  ['grm', 'g'],
  ['mlt', 'ml'],
  ['onz', 'oz'],
  ['oza', 'fl oz'],
]);
const READABLE_SERVING = /^\d[\d./ ]*[a-z].{0,30}$/;

function fixCapitals(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text
    .toLowerCase()
    .replace(/(?<![\p{L}\d'’])\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(/ (?:And|In|Of|With)\b/g, (word) => word.toLowerCase())
    .replace(/\bBbq\b/g, 'BBQ');
}

export function cleanBrand(brand: string): string {
  return fixCapitals(brand).slice(0, MAX_BRAND_LENGTH);
}

/** Drops the brand and repeated parts: "ACME, MARINARA SAUCE, MARINARA" is "Marinara Sauce". */
export function cleanProductName(description: string, brand: string): string {
  const keptParts: string[] = [];
  for (const part of description.replace(/\s+/g, ' ').split(/ ?, /)) {
    const isRepeated = keptParts.join(' ').toLowerCase().includes(part.toLowerCase());
    if (!isRepeated && part.toLowerCase() !== brand.toLowerCase()) keptParts.push(part);
  }
  return fixCapitals(keptParts.join(', ') || brand).slice(0, MAX_PRODUCT_LENGTH);
}

/** Lowercases `text` and replaces GS1 unit codes such as `ONZ`. */
export function cleanUnits(text: string): string {
  return text.toLowerCase().replace(/[a-z]+/g, (word) => UNIT_BY_CODE.get(word) ?? word);
}

/** Returns an amount and a unit, or `null` when `householdServing` does not hold them. */
export function cleanServingLabel(householdServing: string): string | null {
  const label = cleanUnits(householdServing)
    .replace(/[,(|].*/, '')
    .replace(/\b(?:about|approx\w*\.?|per container)/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\d*\.\d+/, (amount) => String(round(Number(amount), 2)));
  return READABLE_SERVING.test(label) ? label : null;
}

/** Removes the survey's markers for "not further specified" and "not specified". */
export function cleanSurveyText(text: string): string {
  return text
    .replace(/,? ?\b(?:NFS\b|NS\b[^,)]*)/g, '')
    .replace(' ()', '')
    .trim();
}
