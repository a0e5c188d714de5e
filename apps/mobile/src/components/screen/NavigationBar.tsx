import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { useCloseScreen } from './useCloseScreen';

interface NavigationBarProps {
  title?: string;
  subtitle?: string;
  /** A control in place of the title. */
  children?: ReactNode;
  /** Use `close` on a screen that slides up. */
  dismissIcon?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?: () => void;
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  subtitle,
  dismissIcon = 'back',
  ...props
}: NavigationBarProps): ReactNode {
  const closeScreen = useCloseScreen();
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <Row gap="sm" style={styles.bar}>
      {/* Equal sides keep the title centred. */}
      <Row style={{ minWidth: trailingWidth }}>
        <IconButton
          icon={dismissIcon === 'back' ? ChevronLeft : X}
          accessibilityLabel={dismissIcon === 'back' ? 'Back' : 'Close'}
          onPress={props.onDismiss ?? closeScreen}
        />
      </Row>
      <Column align="center" flex={1}>
        {title !== undefined && (
          <Text role="heading" variant="headline" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {props.children}
      </Column>
      <Row
        gap="sm"
        justify="flex-end"
        onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        style={styles.trailing}
      >
        {props.trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.navigationBar },
  trailing: { minWidth: size.buttonMedium },
});
