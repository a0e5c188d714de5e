import { expect, jest, test } from '@jest/globals';
import { Skia } from '@shopify/react-native-skia';
import { fireEventAsync, screen } from '@testing-library/react-native';
import type { Profile } from '@workout-meal-log/domain/profile';
import { fillField, pressButton } from '@workout-meal-log/test/support/screens/interactions';
import { openRoute, renderApp } from '@workout-meal-log/test/support/screens/renderApp';

async function searchBackSquat(profile: Partial<Profile> = {}) {
  await renderApp({ profile });
  await openRoute('ExerciseLookup');
  await fillField('Search exercises', 'barbell back squat');
}

async function findThumbnailSource(): Promise<unknown> {
  const placeholder = screen.queryByTestId('pendingThumbnail', { includeHiddenElements: true });
  if (placeholder) await fireEventAsync(placeholder, 'layout');
  const thumbnail = await screen.findByTestId('thumbnail', { includeHiddenElements: true });
  return thumbnail.props.source;
}

test('opens an exercise with its animation playing', async () => {
  await searchBackSquat();

  await pressButton(/Back squat/);

  expect(await screen.findByLabelText('Back squat animation, playing')).toBeOnTheScreen();
});

test('draws a different thumbnail for each figure of the profile', async () => {
  await searchBackSquat({ figure: 'male' });
  const maleSource = await findThumbnailSource();
  await screen.unmountAsync();

  await searchBackSquat({ figure: 'female' });

  expect(await findThumbnailSource()).not.toEqual(maleSource);
});

test('does not render a thumbnail again when its row remounts', async () => {
  await searchBackSquat();
  await findThumbnailSource();
  await fillField('Search exercises', 'sled push');
  const createSurface = jest.spyOn(Skia.Surface, 'Make');

  await fillField('Search exercises', 'barbell back squat');
  await findThumbnailSource();

  expect(createSurface).not.toHaveBeenCalled();
});
