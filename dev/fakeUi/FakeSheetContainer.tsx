import { useNavigation } from '@react-navigation/native';
import { useCloseScreen } from '@workout-meal-log/mobile/src/components/screen/useCloseScreen';
import { SheetOverlay } from '@workout-meal-log/mobile/src/components/sheet/SheetOverlay';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';

/** Draws the panel and scrim that the platform draws around a form sheet. */
export function FakeSheetContainer({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const closeSheet = useCloseScreen();

  useLayoutEffect(() => {
    navigation.setOptions({ presentation: 'transparentModal' });
  }, [navigation]);

  return <SheetOverlay onClose={closeSheet}>{children}</SheetOverlay>;
}
