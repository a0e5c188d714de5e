import { deburr } from 'es-toolkit';

const MAX_EXCERPT_LENGTH = 40;

// With the u flag, the range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const MISSING_VALUE = /^([-–—:]*|n\/?a|nan|none|null|nicht verfügbar)$/i;

/** Reduces a header or keyword to lowercase words without accents or punctuation. */
export function normalizeLabel(label: string): string {
  return deburr(label.normalize('NFKC').toLowerCase())
    .replace(/['’]/g, '')
    .replace(/[\s\0"#()[\],./:_\-–—]+/g, ' ')
    .trim();
}

/** Returns the normalized words of `header`, also of `proteinG` and `weightkg`. */
export function splitHeaderWords(header: string): string[] {
  const spacedHeader = header.replace(/([a-z]{2})([A-Z]|kg$|lbs$|km$)/g, '$1 $2');
  return normalizeLabel(spacedHeader).split(' ');
}

/** Returns text that passes a text schema with `maxLength`. */
export function toStorableText(text: string, maxLength: number): string {
  if (text === '') return text;
  return text.normalize().slice(0, maxLength).replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Shortens a cell for a message. */
export function createExcerpt(text: string): string {
  const excerpt = toStorableText(text, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** Returns `true` for an empty cell and for the markers that exports write in place of one. */
export function isMissingValue(trimmedCell: string): boolean {
  return trimmedCell === '' || MISSING_VALUE.test(trimmedCell);
}
