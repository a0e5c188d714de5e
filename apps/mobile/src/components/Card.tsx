import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { type Tone, TONES } from '../theme/tones';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { useIsLargeText } from './largeText';
import { AdaptiveRow, Column, Row } from './Stack';
import { SurfaceContext } from './SurfaceContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, style, children }: CardProps): ReactNode {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }, style];
  return (
    <SurfaceContext value>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={cardStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={cardStyle}>{children}</View>
      )}
    </SurfaceContext>
  );
}

interface CardHeaderProps {
  icon: LucideIcon;
  title: string;
  tone?: Tone;
  detail?: string;
  hasChevron?: boolean;
}

export function CardHeader({
  icon,
  title,
  tone = 'neutral',
  detail,
  hasChevron,
}: CardHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Icon glyph={icon} size="small" color={TONES[tone].graphic} />
      <Row justify="space-between" style={styles.titles}>
        <Text variant="footnoteStrong" color={TONES[tone].text}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      {hasChevron && <Icon glyph={ChevronRight} size="small" color="textTertiary" />}
    </Row>
  );
}

/** Places cards side by side, or one above the other when the text size is large. */
export function CardPair({ children }: PropsWithChildren): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <AdaptiveRow gap="cardGap" align="stretch">
      {Children.map(children, (card) => (
        <Column flex={isStacked ? undefined : 1}>{card}</Column>
      ))}
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderCurve: 'continuous', padding: spacing.cardPadding },
  header: { gap: 6 },
  titles: { flex: 1, flexWrap: 'wrap', columnGap: spacing.sm },
});
