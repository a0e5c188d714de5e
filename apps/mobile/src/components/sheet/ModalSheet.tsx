import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CompactTextContext } from '../largeText';
import { SeparatorContext } from '../list/ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { SheetOverlay } from './SheetOverlay';

/**
 * A sheet that is open while it is mounted, for a choice that returns to the current screen.
 * A sheet that commits by itself is a route with `SHEET_ROUTE`.
 */
export function ModalSheet(props: SheetProps): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={props.onClose}>
      <GestureHandlerRootView>
        <SheetOverlay onClose={props.onClose}>
          <SeparatorContext value={false}>
            <CompactTextContext value={false}>
              <Sheet {...props} />
            </CompactTextContext>
          </SeparatorContext>
        </SheetOverlay>
      </GestureHandlerRootView>
    </Modal>
  );
}
