import { sumBy, uniqBy } from 'es-toolkit';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader } from '../../../components/Card';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { Metric } from '../../../components/Metric';
import { ProportionBar } from '../../../components/progress/ProportionBar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../formatting/FormatterContext';
import type { ColorName } from '../../../theme/colors';
import { formatTimeAsleep, listSleepStages } from '../../sleep';
import type { Session, SessionPair } from './useSession';

const BAR_HEIGHT = 16;

function computeInBedMin({ nights }: Session): number {
  return sumBy(nights.flatMap(listSleepStages), ({ durationMin }) => durationMin);
}

interface NightBarProps {
  session: Session;
  color: ColorName;
  /** The duration that fills the card's width. */
  scaleMin: number;
}

function NightBar({ session, color, scaleMin }: NightBarProps): ReactNode {
  const formatter = useFormatter();
  const [night] = session.nights;
  return (
    <Column accessible gap="xs">
      <Row justify="space-between" align="baseline">
        <Text variant="footnote" color="textSecondary">
          {formatter.formatRelativeDate(session.workout.date)}
        </Text>
        <Metric variant="metricSmall" color={color}>
          {night ? formatTimeAsleep(night, formatter) : 'Not logged'}
        </Metric>
      </Row>
      {night && (
        <View style={{ width: `${(100 * computeInBedMin(session)) / scaleMin}%` }}>
          <ProportionBar
            height={BAR_HEIGHT}
            segments={listSleepStages(night).map((stage) => ({
              ...stage,
              value: stage.durationMin,
            }))}
          />
        </View>
      )}
    </Column>
  );
}

export function SleepComparison({ earlier, later }: SessionPair): ReactNode {
  const scaleMin = Math.max(1, computeInBedMin(earlier), computeInBedMin(later));
  const stages = [...earlier.nights, ...later.nights].flatMap(listSleepStages);
  const legendStages = uniqBy(stages, ({ label }) => label);
  return (
    <Card>
      <Column gap="md">
        <CardHeader icon={Moon} tone="sleep" title="Sleep the night before" />
        <NightBar session={earlier} color="textSecondary" scaleMin={scaleMin} />
        <NightBar session={later} color="textPrimary" scaleMin={scaleMin} />
        {legendStages.length > 1 && (
          <ChartLegend items={legendStages.map((stage) => ({ ...stage, kind: 'points' }))} />
        )}
      </Column>
    </Card>
  );
}
