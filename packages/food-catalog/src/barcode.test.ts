import { expect, test } from 'vitest';

import { normalizeBarcode } from './barcode';

test.each(['012345678905', '0012345678905', '00012345678905', '0 12345 67890 5'])(
  'reads %s as the same GTIN-14',
  (text) => {
    expect(normalizeBarcode(text)).toBe('00012345678905');
  },
);

test.each([
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
])('expands the UPC-E code %s to %s', (text, expectedGtin) => {
  expect(normalizeBarcode(text, 'upc_e')).toBe(expectedGtin);
});

test.each([
  ['96385074', '00000096385074'],
  ['01234565', '00000001234565'],
])('does not expand the EAN-8 code %s', (text, expectedGtin) => {
  expect(normalizeBarcode(text, 'ean8')).toBe(expectedGtin);
});

test('refuses a wrong check digit', () => {
  expect(normalizeBarcode('012345678906', 'upc_a')).toBeNull();
});

test.each(['', '12345', 'https://example.com', '012345678905012345'])('refuses "%s"', (text) => {
  expect(normalizeBarcode(text)).toBeNull();
});
