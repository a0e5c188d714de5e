import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { size, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { useIsLargeText } from '../largeText';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** `true` for every row of a list but the first. */
export const SeparatorContext = createContext(false);

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Custom content below the title. */
  children?: ReactNode;
  /** An `Icon`, an `IconBadge` or a thumbnail. The separator starts after it. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Custom content at the end. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to `true` for a row with `onPress`. */
  hasChevron?: boolean;
  /** Set on the rows of a single choice. */
  isSelected?: boolean;
}

export function ListRow({ title, subtitle, value, onPress, ...props }: ListRowProps): ReactNode {
  const colors = useColors();
  // Every row has the border, so that a recycled row keeps its height.
  const borderColor = use(SeparatorContext) ? colors.separator : 'transparent';
  const isTwoLine = subtitle !== undefined || props.children !== undefined;
  const layout = useIsLargeText() ? wrappingLayout : inlineLayout;

  const content = (
    <>
      {props.leading}
      <Row gap="sm" style={[styles.content, isTwoLine && styles.twoLine, { borderColor }]}>
        <Row style={layout.cells}>
          <Column style={layout.titles}>
            <Text
              variant={isTwoLine ? 'bodyStrong' : 'body'}
              color={props.titleColor}
              numberOfLines={4}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="footnote" color="textSecondary">
                {subtitle}
              </Text>
            )}
            {props.children}
          </Column>
          {value !== undefined && (
            <Text color="textSecondary" numberOfLines={2} style={layout.value}>
              {value}
            </Text>
          )}
          {props.trailing}
        </Row>
        {(props.hasChevron ?? onPress !== undefined) && (
          <Icon glyph={ChevronRight} size="small" color="textTertiary" />
        )}
      </Row>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={props.isSelected === undefined ? 'button' : 'radio'}
      aria-checked={props.isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, borderTopWidth: 1, minHeight: size.listRow, paddingVertical: 6 },
  twoLine: { minHeight: size.listRowTwoLine, paddingVertical: 10 },
});

const inlineLayout = StyleSheet.create({
  cells: { flex: 1, gap: spacing.sm },
  titles: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
});

// The titles keep most of the width. What does not fit in the rest moves below them.
const wrappingLayout = StyleSheet.create({
  cells: { flex: 1, flexWrap: 'wrap', columnGap: spacing.sm, paddingVertical: spacing.xs },
  titles: { flexGrow: 1, flexBasis: '75%' },
  value: { maxWidth: '100%' },
});
