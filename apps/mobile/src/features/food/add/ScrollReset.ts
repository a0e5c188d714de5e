import { useFlashListContext } from '@shopify/flash-list';
import { useEffect, useEffectEvent } from 'react';

/** Scrolls the list that contains it to the top whenever `resetKey` changes. */
export function ScrollReset({ resetKey }: { resetKey: string }): null {
  const list = useFlashListContext();
  const scrollToTop = useEffectEvent(() => list?.getRef()?.scrollToTop({ animated: false }));
  useEffect(() => {
    scrollToTop();
  }, [resetKey]);
  return null;
}
