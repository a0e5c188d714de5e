import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { type MenuItem, MenuSheet } from '../../../components/sheet/MenuSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { radius, size } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface MenuCellProps {
  text: string;
  color: ColorName;
  accessibilityLabel: string;
  menuTitle: string;
  menuItems: MenuItem[];
  isFilled?: boolean;
}

/** A square cell of a set table that opens a menu. */
export function MenuCell({ text, color, isFilled, ...props }: MenuCellProps): ReactNode {
  const colors = useColors();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={props.accessibilityLabel}
        onPress={openMenu}
        style={[styles.cell, isFilled && { backgroundColor: colors.control }]}
      >
        <Text variant="bodyStrong" color={color}>
          {text}
        </Text>
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={props.menuTitle}
          items={props.menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: size.minTouchTarget,
    minHeight: size.minTouchTarget,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
