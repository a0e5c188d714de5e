import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { SectionFootnote, SectionHeader } from '../../../components/SectionHeader';
import { AdaptiveRow, Column } from '../../../components/Stack';
import { TextButton } from '../../../components/TextButton';
import { useFormatter } from '../../../formatting/FormatterContext';
import { spacing } from '../../../theme/tokens';
import { ItemsCard } from '../items/ItemsCard';
import type { Estimate } from './useEstimate';

interface EstimateViewProps {
  estimate: Estimate;
  onSearchInstead?: () => void;
}

export function EstimateView({ estimate, onSearchInstead }: EstimateViewProps): ReactNode {
  const { formatCount } = useFormatter();
  const { items, addFood } = estimate;
  return (
    <Column gap="cardGap">
      <SectionHeader
        title={`${formatCount(items.length, 'food')} found`}
        trailing={<Badge icon={Sparkles} label="Estimate" />}
      />
      <ItemsCard items={items} onAdd={addFood} />
      <AdaptiveRow gap="sm" style={styles.hint}>
        <Column flex={1}>
          <SectionFootnote>Tap a food to correct or swap it.</SectionFootnote>
        </Column>
        {onSearchInstead && <TextButton label="Search instead" onPress={onSearchInstead} />}
      </AdaptiveRow>
    </Column>
  );
}

const styles = StyleSheet.create({ hint: { paddingRight: spacing.xs, paddingBottom: spacing.md } });
