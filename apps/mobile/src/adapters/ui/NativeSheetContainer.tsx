import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/useColors';

/** The platform draws the panel and scrim of a form sheet, and moves it above the keyboard. */
export function NativeSheetContainer({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().surfaceElevated;

  useLayoutEffect(() => {
    navigation.setOptions({ contentStyle: { backgroundColor } });
  }, [navigation, backgroundColor]);

  // iOS adds the bottom inset to the height of a sheet by itself.
  const paddingBottom = Platform.OS === 'ios' ? 0 : insets.bottom;
  // If this view were flattened, react-native-screens would find the sheet's ScrollView among its
  // own children on iOS, and stretch it over the header and the footer.
  return (
    <View collapsable={false} style={{ paddingBottom }}>
      {children}
    </View>
  );
}
