import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useControlColor } from '../../../components/SurfaceContext';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, size, spacing } from '../../../theme/tokens';

/** Looks like the search field of the screen that it opens. */
export function ExerciseLookupButton(): ReactNode {
  const navigation = useNavigation();
  const backgroundColor = useControlColor();
  return (
    <Touchable
      onPress={() => navigation.navigate('ExerciseLookup')}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon glyph={Search} color="textTertiary" />
      <Text color="textTertiary">Look up an exercise</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.listRow,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});
