import { expect, jest, test } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';

import { createNativeAssistantServices } from './createNativeAssistantServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('copies the text to the system clipboard', async () => {
  await createNativeAssistantServices().copyText('K7QD 4XHB');

  expect(setStringAsync).toHaveBeenCalledWith('K7QD 4XHB');
});
