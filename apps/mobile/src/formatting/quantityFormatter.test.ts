import { expect, test } from 'vitest';

import { createQuantityFormatter } from './quantityFormatter';

const metricFormatter = createQuantityFormatter('en-GB', 'metric');
const imperialFormatter = createQuantityFormatter('en-US', 'imperial');

test('displays 90.718474 kg as 200 lb', () => {
  expect(imperialFormatter.formatWeight(90.718474)).toBe('200\u00A0lb');
});

test('uses the separators of the locale', () => {
  expect(createQuantityFormatter('de-DE', 'metric').formatWeight(1072.5)).toBe('1.072,5\u00A0kg');
});

test('omits the sign of a value that rounds to zero', () => {
  expect(metricFormatter.formatNumber(-0.4, { isSigned: true })).toBe('0');
});

test('carries rounded seconds into the hour', () => {
  expect(metricFormatter.formatStopwatch(3599.6)).toBe('1:00:00');
});

test('converts a pace to minutes per mile', () => {
  expect(imperialFormatter.formatPace(300)).toBe('8:03\u00A0/mi');
});

test('shows a dash for an unknown pace', () => {
  expect(metricFormatter.formatPace(null)).toBe('–\u00A0/km');
});

test('converts a pace to kilometres an hour', () => {
  expect(metricFormatter.formatSpeed(120)).toBe('30.0\u00A0km/h');
});

test('converts a pace to miles an hour', () => {
  expect(imperialFormatter.formatSpeed(120)).toBe('18.6\u00A0mph');
});

test('keeps a track distance in metres in imperial units', () => {
  expect(imperialFormatter.formatDistance(400)).toBe('400\u00A0m');
});

test('keeps half a mile in miles', () => {
  expect(imperialFormatter.formatDistance(804.672)).toBe('0.5\u00A0mi');
});

test.for([
  [200, '1\u00A0KB'],
  [18_400, '18\u00A0KB'],
  [2_440_000, '2.4\u00A0MB'],
] as const)('displays %i bytes as %s', ([sizeBytes, expected]) => {
  expect(metricFormatter.formatFileSize(sizeBytes)).toBe(expected);
});
