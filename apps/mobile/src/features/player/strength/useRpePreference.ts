import { useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

const STORAGE_KEY = 'isRpeVisible';

/** Remembers on this phone whether the set table has an RPE column. */
export function useRpePreference(): { isRpeVisible: boolean; toggleRpe: () => void } {
  const { keyValueStore } = useServices();
  const [isRpeVisible, setIsRpeVisible] = useState(
    () => keyValueStore.getItem(STORAGE_KEY) === 'true',
  );

  function toggleRpe(): void {
    keyValueStore.setItem(STORAGE_KEY, String(!isRpeVisible));
    setIsRpeVisible(!isRpeVisible);
  }

  return { isRpeVisible, toggleRpe };
}
