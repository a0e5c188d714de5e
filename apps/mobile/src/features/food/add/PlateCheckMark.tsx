import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { radius } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

export function PlateCheckMark({ isOnPlate }: { isOnPlate: boolean }): ReactNode {
  const colors = useColors();
  const backgroundColor = isOnPlate ? colors.actionPrimary : colors.control;
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon
        glyph={isOnPlate ? Check : Plus}
        size="small"
        color={isOnPlate ? 'onActionPrimary' : 'textPrimary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 30,
    height: 30,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
