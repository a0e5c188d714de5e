import type { CoachCardOf } from '@workout-meal-log/domain/coach';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';

import { CardHeader } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import { describeOptionalMeasurements, formatBodyWeight } from '../../body';
import { ProposalCard } from '../../proposals';
import { EntrySummary } from './EntrySummary';

interface BodyMetricCardProps {
  card: CoachCardOf<'bodyMetric'>;
  onChange?: () => void;
}

export function BodyMetricCard({ card, onChange }: BodyMetricCardProps): ReactNode {
  const formatter = useFormatter();
  const { date, weightKg } = card.bodyMetric;
  const measurements = describeOptionalMeasurements(card.bodyMetric, formatter).join(' · ');

  return (
    <ProposalCard card={card} confirmation="Added to your log" onChange={onChange}>
      <CardHeader
        icon={Weight}
        tone="body"
        title={`Body · ${formatter.formatRelativeDate(date)}`}
      />
      {weightKg === null ? (
        <EntrySummary title={measurements} />
      ) : (
        <EntrySummary title="Weigh-in" value={formatBodyWeight(weightKg, formatter)}>
          {measurements !== '' && (
            <Text variant="footnote" color="textSecondary">
              {measurements}
            </Text>
          )}
        </EntrySummary>
      )}
    </ProposalCard>
  );
}
