import type { PaidTier } from '@workout-meal-log/domain/api';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Selectable, type SelectableProps } from '../../../components/form/Selectable';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { radius, size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { TIER_NAMES } from '../tierLabels';

const BORDER_WIDTH = 2;

const BENEFITS: Record<PaidTier, string[]> = {
  coach: [
    'Plans your week from one sentence',
    'Adjusts sessions after each workout',
    'Estimates a meal from a photo',
    'Everything in Connect',
  ],
  connect: [
    'Links Claude, ChatGPT or Grok',
    'Brings their plans into your week',
    'Scans barcodes for label nutrition',
  ],
};

interface TierOptionProps extends Pick<SelectableProps, 'isSelected' | 'onPress'> {
  tier: PaidTier;
  badge?: ReactNode;
  price?: ReactNode;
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

export function TierOption({ tier, badge, price, ...props }: TierOptionProps): ReactNode {
  const colors = useColors();
  const borderColor = props.isSelected ? colors.actionPrimary : colors.surface;
  return (
    <Selectable style={[styles.card, { backgroundColor: colors.surface, borderColor }]} {...props}>
      <Row style={[styles.row, styles.header]}>
        <RadioMark isSelected={props.isSelected} />
        <Text variant="title">{TIER_NAMES[tier]}</Text>
        {badge}
        <View style={styles.price}>{price}</View>
      </Row>
      {BENEFITS[tier].map((benefit) => (
        <Row key={benefit} style={styles.row}>
          <View style={styles.mark}>
            <Icon glyph={Check} size="small" color="textSecondary" />
          </View>
          <Text style={styles.benefit}>{benefit}</Text>
        </Row>
      ))}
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
  header: { flexWrap: 'wrap', paddingVertical: spacing.xxs },
  mark: {
    width: size.icon.large,
    height: size.icon.large,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  price: { marginLeft: 'auto' },
  benefit: { flex: 1 },
});
