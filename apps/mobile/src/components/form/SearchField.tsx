import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { useControlColor } from '../SurfaceContext';
import { Input, type InputProps } from './TextField';

interface SearchFieldProps extends Omit<InputProps, 'style' | 'variant'> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const backgroundColor = useControlColor();
  return (
    <Row gap="sm" style={[styles.field, { backgroundColor }]}>
      <Icon glyph={Search} color="textTertiary" />
      <Input
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon={CircleX}
          color="textTertiary"
          accessibilityLabel="Clear text"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: size.listRow / 2, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  input: { flex: 1, minHeight: size.listRow, paddingVertical: spacing.md },
});
