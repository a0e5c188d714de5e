import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { CompactText } from './largeText';
import { Metric } from './Metric';
import { AdaptiveRow } from './Stack';
import { Text } from './Text';

function renderAtFontScale(fontScale: number, element: ReactElement) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(element);
}

test('lets body text grow to 200%', () => {
  renderAtFontScale(2, <Text>Bench press</Text>);

  expect(screen.getByText('Bench press')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('limits compact text to 120%', () => {
  renderAtFontScale(
    2,
    <CompactText>
      <Text>Bench press</Text>
    </CompactText>,
  );

  expect(screen.getByText('Bench press')).toHaveProp('maxFontSizeMultiplier', 1.2);
});

test('limits a unit to the scale of its number', () => {
  renderAtFontScale(2, <Metric variant="metricLarge">80 kg</Metric>);

  expect(screen.getByText('kg')).toHaveProp('maxFontSizeMultiplier', 1.2);
});

test('doubles a line limit at 200%', () => {
  renderAtFontScale(2, <Text numberOfLines={2}>Bench press</Text>);

  expect(screen.getByText('Bench press')).toHaveProp('numberOfLines', 4);
});

test('keeps an adaptive row inline at 130%', () => {
  renderAtFontScale(1.3, <AdaptiveRow aria-label="Totals" />);

  expect(screen.getByLabelText('Totals')).toHaveStyle({ flexDirection: 'row' });
});

test('stacks an adaptive row above 130%', () => {
  renderAtFontScale(1.35, <AdaptiveRow aria-label="Totals" />);

  expect(screen.getByLabelText('Totals')).toHaveStyle({ flexDirection: 'column' });
});

test('keeps an adaptive row of compact text inline at 200%', () => {
  renderAtFontScale(
    2,
    <CompactText>
      <AdaptiveRow aria-label="Totals" />
    </CompactText>,
  );

  expect(screen.getByLabelText('Totals')).toHaveStyle({ flexDirection: 'row' });
});
