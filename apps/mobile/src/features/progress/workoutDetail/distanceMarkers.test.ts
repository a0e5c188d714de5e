import { UNITS } from '@workout-meal-log/domain/units';
import { buildRoute } from '@workout-meal-log/test/builders/routes';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { listDistanceMarkers } from './distanceMarkers';

test.each([
  { kilometres: 1, expectedLabels: [] },
  { kilometres: 5, expectedLabels: ['1', '2', '3', '4'] },
  { kilometres: 22, expectedLabels: ['5', '10', '15', '20'] },
])('marks a route of $kilometres km at $expectedLabels', ({ kilometres, expectedLabels }) => {
  const route = buildRoute(range(kilometres).map(() => 300));

  const markers = listDistanceMarkers(route, UNITS.kilometre);

  expect(markers.map(({ label }) => label)).toEqual(expectedLabels);
});
