import type { PaidTier } from '@workout-meal-log/domain/api';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Selectable, type SelectableProps } from '../../../components/form/Selectable';
import { Icon } from '../../../components/Icon';
import { CompactText, useFontScale } from '../../../components/largeText';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radius, size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { TIER_NAMES } from '../subscriptionText';
import { TierPrice, type TierPriceProps } from './TierPrice';

const BORDER_WIDTH = 2;

interface Benefit {
  text: string;
  condition?: string;
}

const BENEFITS: Record<PaidTier, Benefit[]> = {
  coach: [
    { text: 'Plans your week from one sentence' },
    { text: 'Adjusts sessions after each workout' },
    { text: 'Estimates a meal from a photo' },
    { text: 'Everything in Connect' },
  ],
  connect: [
    {
      text: 'Links Claude, ChatGPT or Grok',
      condition: 'If your plan there supports custom connectors',
    },
    { text: 'Brings their plans into your week' },
    { text: 'Scans barcodes for label nutrition' },
  ],
};

interface TierOptionProps extends Pick<SelectableProps, 'isSelected' | 'onPress'>, TierPriceProps {
  tier: PaidTier;
  isCurrent: boolean;
}

function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const colors = useColors();
  const markStyle = isSelected
    ? { backgroundColor: colors.actionPrimary }
    : { borderWidth: 1, borderColor: colors.outline };
  return (
    <View style={[styles.mark, markStyle]}>
      {isSelected && <Icon glyph={Check} size="small" color="onActionPrimary" />}
    </View>
  );
}

function BenefitRow({ text, condition }: Benefit): ReactNode {
  // Keeps the mark centred on the first line of the text.
  const height = size.icon.large * useFontScale();
  return (
    <Row align="flex-start" style={styles.row}>
      <View style={[styles.mark, { height }]}>
        <Icon glyph={Check} size="small" color="textSecondary" />
      </View>
      <View style={styles.benefit}>
        <Text>{text}</Text>
        {condition !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {condition}
          </Text>
        )}
      </View>
    </Row>
  );
}

export function TierOption({
  tier,
  isCurrent,
  offer,
  isLoading,
  ...props
}: TierOptionProps): ReactNode {
  const colors = useColors();
  const borderColor = props.isSelected ? colors.actionPrimary : colors.surface;
  return (
    <Selectable style={[styles.card, { backgroundColor: colors.surface, borderColor }]} {...props}>
      <Row style={[styles.row, styles.header]}>
        <RadioMark isSelected={props.isSelected} />
        <Row flex={1} justify="space-between" style={styles.titles}>
          <Text variant="title">{TIER_NAMES[tier]}</Text>
          <TierPrice offer={offer} isLoading={isLoading} />
        </Row>
      </Row>
      {BENEFITS[tier].map((benefit) => (
        <BenefitRow key={benefit.text} {...benefit} />
      ))}
      {isCurrent && (
        <View style={[styles.badge, { backgroundColor: colors.surface }]}>
          <CompactText>
            <Badge label="Current plan" />
          </CompactText>
        </View>
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderCurve: 'continuous',
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: spacing.cardPadding - BORDER_WIDTH,
    paddingVertical: spacing.md,
    gap: spacing.xs,
  },
  row: { columnGap: 10 },
  header: { paddingVertical: spacing.xxs },
  titles: { flexWrap: 'wrap', columnGap: spacing.sm },
  mark: {
    width: size.icon.large,
    height: size.icon.large,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -spacing.md, right: spacing.lg, borderRadius: radius.badge },
  benefit: { flex: 1, paddingTop: spacing.xxs },
});
