import { expect, jest, test } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';

import { createNativeAssistantServices } from './createNativeAssistantServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('puts the text on the system clipboard', async () => {
  await createNativeAssistantServices().copyText('K7QD 4XHB');

  expect(setStringAsync).toHaveBeenCalledWith('K7QD 4XHB');
});
