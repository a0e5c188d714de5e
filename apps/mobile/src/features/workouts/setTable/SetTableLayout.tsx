import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { CompactText } from '../../../components/largeText';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { size, spacing } from '../../../theme/tokens';
import type { SetColumn } from './setColumns';

/** Its children are a `SetKindButton`, a `flex: 1` cell, the inputs and one 44 pt control. */
export function SetTableRow({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  return (
    <Row gap="xs" style={[styles.row, style]}>
      <CompactText>{children}</CompactText>
    </Row>
  );
}

function ColumnTitle({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<TextStyle> }>): ReactNode {
  return (
    <CompactText>
      <Text
        variant="footnote"
        color="textTertiary"
        numberOfLines={1}

        style={style}
      >
        {children}
      </Text>
    </CompactText>
  );
}

interface SetTableHeaderProps {
  columns: SetColumn[];
  /** The title of the flexible cell, such as `Previous`. */
  detailTitle?: string;
  /** The title of the last cell, such as `RPE`. */
  trailingTitle?: string;
}

/** Hidden from screen readers, because each cell has its own label. */
export function SetTableHeader({
  columns,
  detailTitle,
  trailingTitle,
}: SetTableHeaderProps): ReactNode {
  return (
    <Row aria-hidden gap="xs" style={styles.header}>
      <ColumnTitle style={styles.buttonTitle}>Set</ColumnTitle>
      <ColumnTitle style={styles.detailTitle}>{detailTitle}</ColumnTitle>
      {columns.map(({ field, title, width }) => (
        <ColumnTitle key={field} style={[styles.valueTitle, { width }]}>
          {title}
        </ColumnTitle>
      ))}
      <ColumnTitle style={styles.buttonTitle}>{trailingTitle}</ColumnTitle>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.setRow },
  header: { paddingVertical: spacing.xs },
  buttonTitle: { width: size.minTouchTarget, textAlign: 'center' },
  detailTitle: { flex: 1 },
  valueTitle: { flexShrink: 1, textAlign: 'center' },
});
