import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

import { NativeSheetContainer } from './NativeSheetContainer';

test('wraps the content of a form sheet in a view that is not flattened', async () => {
  await renderApp({ services: { SheetContainer: NativeSheetContainer } });

  await openRoute('WeighIn');

  // The container has no role or label.
  expect(screen.UNSAFE_getByType(NativeSheetContainer)).toHaveProperty(
    'children.0.props.collapsable',
    false,
  );
});
