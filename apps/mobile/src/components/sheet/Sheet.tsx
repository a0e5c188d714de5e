import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { IconButton } from '../IconButton';
import { CompactText } from '../largeText';
import { Column, Row } from '../Stack';
import { SurfaceContext } from '../SurfaceContext';
import { Text } from '../Text';
import { SheetScrollView } from './SheetScrollView';

// A longer title, such as the name of a dish, would fill a small phone in the large style.
const MAX_LARGE_TITLE_LENGTH = 32;

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** A control beside the close button. */
  trailing?: ReactNode;
  footer?: ReactNode;
}

/** The content of a bottom sheet. It is as tall as its children, and scrolls when they overflow. */
export function Sheet({ title, onClose, trailing, footer, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const windowHeight = useWindowDimensions().height;
  const maxHeight = windowHeight - insets.top - insets.bottom - keyboardHeight - spacing.md;

  return (
    <SurfaceContext value>
      <View onAccessibilityEscape={onClose} style={[styles.sheet, { maxHeight }]}>
        <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        <Row gap="sm" style={styles.header}>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'title'}
            numberOfLines={4}
            style={styles.title}
          >
            {title}
          </Text>
          <CompactText>{trailing}</CompactText>
          <IconButton icon={X} accessibilityLabel="Close" onPress={onClose} />
        </Row>
        <SheetScrollView>{children}</SheetScrollView>
        {footer !== undefined && (
          <Column gap="sm" style={styles.footer}>
            <CompactText>{footer}</CompactText>
          </Column>
        )}
      </View>
    </SurfaceContext>
  );
}

export function SheetMessage({ children }: PropsWithChildren): ReactNode {
  return (
    <Text color="textSecondary" style={styles.message}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  sheet: { paddingVertical: spacing.sm },
  handle: { width: 36, height: 5, borderRadius: radius.full, alignSelf: 'center' },
  header: { padding: spacing.screenMargin },
  title: { flex: 1, paddingLeft: spacing.xs },
  message: { paddingHorizontal: spacing.xs },
  footer: { paddingHorizontal: spacing.screenMargin, paddingTop: spacing.xl },
});
