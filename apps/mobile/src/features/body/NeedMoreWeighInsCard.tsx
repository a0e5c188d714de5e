import {
  MIN_RATE_DATE_COUNT,
  MIN_RATE_SPAN_DAYS,
  type WeighInCoverage,
} from '@workout-meal-log/domain/body';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/progress/ProgressBar';
import { AdaptiveRow, Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

interface NeedMoreWeighInsCardProps {
  coverage: WeighInCoverage;
  /** Says what more weigh-ins make possible. */
  message: string;
}

/** Counts the dates with a weigh-in. Once there are enough, it counts the days that they span. */
export function NeedMoreWeighInsCard({ coverage, message }: NeedMoreWeighInsCardProps): ReactNode {
  const { count, requiredCount, suffix } =
    coverage.dateCount < MIN_RATE_DATE_COUNT
      ? { count: coverage.dateCount, requiredCount: MIN_RATE_DATE_COUNT, suffix: '' }
      : { count: coverage.spanDays, requiredCount: MIN_RATE_SPAN_DAYS, suffix: ' days' };
  return (
    <Card>
      <Column gap="md">
        <Column gap="xs">
          <AdaptiveRow gap="sm">
            <Column flex={1}>
              <Text role="heading" variant="headline">
                Need more weigh-ins
              </Text>
            </Column>
            <Text variant="footnote" color="textSecondary">
              {`${count} of ${requiredCount}${suffix}`}
            </Text>
          </AdaptiveRow>
          <Text color="textSecondary">{message}</Text>
        </Column>
        <Row gap="xs">
          {range(requiredCount).map((index) => (
            <Column key={index} flex={1}>
              <ProgressBar progress={index < count ? 1 : 0} color="body" />
            </Column>
          ))}
        </Row>
      </Column>
    </Card>
  );
}
