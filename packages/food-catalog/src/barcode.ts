import { sum } from 'es-toolkit';

/** The formats of retail food, under the names that expo-camera gives them. */
export const BARCODE_FORMATS = ['upc_a', 'upc_e', 'ean8', 'ean13'] as const;
export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;

export function padBarcode(digits: string | number): string {
  return String(digits).padStart(GTIN_LENGTH, '0');
}

/** Computes the GS1 check digit that follows `payload`. */
export function computeCheckDigit(payload: string): string {
  const digits = Array.from(payload, Number).reverse();
  const weightedSum = sum(digits.map((digit, index) => (index % 2 === 0 ? digit * 3 : digit)));
  return String((10 - (weightedSum % 10)) % 10);
}

function parseGtin(digits: string): string | null {
  if (!GTIN_PATTERN.test(digits)) return null;
  return digits.endsWith(computeCheckDigit(digits.slice(0, -1))) ? padBarcode(digits) : null;
}

/** The seventh digit of a UPC-E code tells where the zeros of its UPC-A code were removed. */
function expandUpcE(digits: string): string {
  const modeDigit = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  switch (modeDigit) {
    case '0':
    case '1':
    case '2':
      return `${digits.slice(0, 3)}${modeDigit}0000${digits.slice(3, 6)}${checkDigit}`;
    case '3':
      return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
    case '4':
      return `${digits.slice(0, 5)}00000${digits.charAt(5)}${checkDigit}`;
    default:
      return `${digits.slice(0, 6)}0000${modeDigit}${checkDigit}`;
  }
}

/**
 * Returns the GTIN-14 of a scanned or typed code, or `null` when its length or check digit is
 * wrong. Without `format`, eight digits are read as UPC-E where that is valid, otherwise as EAN-8.
 */
export function normalizeBarcode(text: string, format?: BarcodeFormat): string | null {
  const digits = text.replace(/[\s-]/g, '');
  if (format === 'ean8' || !UPC_E_PATTERN.test(digits)) return parseGtin(digits);
  const expandedGtin = parseGtin(expandUpcE(digits));
  return format === 'upc_e' ? expandedGtin : (expandedGtin ?? parseGtin(digits));
}
