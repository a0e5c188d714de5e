import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

import { CompactTextContext } from '../largeText';
import { SurfaceContext } from '../SurfaceContext';

/** Presents a `Screen` or `ListScreen` while it is mounted, for a choice that returns to its opener. */
export function FullScreenModal({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* Context crosses a Modal, but its content is outside the opener's tabs, card and bar. */}
      <TabBarLayoutContext value={undefined}>
        <SurfaceContext value={false}>
          <CompactTextContext value={false}>{children}</CompactTextContext>
        </SurfaceContext>
      </TabBarLayoutContext>
    </Modal>
  );
}
