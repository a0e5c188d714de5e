import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, CardHeader } from '../../components/Card';
import { CompactText, useFontScale } from '../../components/largeText';
import { Metric } from '../../components/Metric';
import { ProgressRing } from '../../components/progress/ProgressRing';
import { ProportionBar } from '../../components/progress/ProportionBar';
import { Sparkline } from '../../components/progress/Sparkline';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatter } from '../../formatting/FormatterContext';
import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

// In a lower window or with larger text, two of the four cards leave room for the headline.
const MIN_FULL_HEIGHT = 780;
// In a still lower window, a small ring keeps the text below the headline clear of the buttons.
const MIN_LARGE_RING_HEIGHT = 680;
const LARGE_RING = { diameter: 124, strokeWidth: 12 };
const SMALL_RING = { diameter: 84, strokeWidth: 9 };

const SAMPLE_WEIGHTS_KG = [82, 81.7, 81.6, 81.5, 81.3, 81, 80.8, 80.5, 80.3, 80.1, 80];
const SAMPLE_BAR_HEIGHTS = [22, 29, 36, 43, 51, 62];
const SAMPLE_SLEEP_STAGES = [
  { value: 84, color: 'sleepDeep' as const },
  { value: 254, color: 'sleepLight' as const },
  { value: 106, color: 'sleepRem' as const },
  { value: 20, color: 'sleepAwake' as const },
];

function SampleRing(): ReactNode {
  const isLarge = useWindowDimensions().height >= MIN_LARGE_RING_HEIGHT;
  return (
    <Column align="center" style={styles.ring}>
      <ProgressRing progress={0.64} color="calories" {...(isLarge ? LARGE_RING : SMALL_RING)}>
        <Metric variant={isLarge ? 'metric' : 'metricSmall'}>785</Metric>
        <Text variant="footnote" color="textSecondary">
          {isLarge ? 'kcal left' : 'kcal'}
        </Text>
      </ProgressRing>
    </Column>
  );
}

function SampleBars(): ReactNode {
  const colors = useColors();
  return (
    <Row align="flex-end" style={styles.bars}>
      {SAMPLE_BAR_HEIGHTS.map((height) => {
        const isLatest = height === SAMPLE_BAR_HEIGHTS.at(-1);
        const backgroundColor = isLatest ? colors.training : colors.trainingMuted;
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </Row>
  );
}

/** A picture of the app, drawn with its own components and sample values. */
export function WelcomeIllustration(): ReactNode {
  const { formatWeight } = useFormatter();
  const hasRoomForAllCards = useWindowDimensions().height >= MIN_FULL_HEIGHT * useFontScale();
  return (
    <CompactText>
      <Row aria-hidden gap="cardGap" align="stretch">
        <Column gap="cardGap" flex={1}>
          <Card style={styles.card}>
            <CardHeader icon={Flame} tone="calories" title="Food" />
            <SampleRing />
          </Card>
          {hasRoomForAllCards && (
            <Card style={styles.card}>
              <CardHeader icon={Moon} tone="sleep" title="Sleep" />
              <Metric style={styles.value}>7 h 24 min</Metric>
              <ProportionBar segments={SAMPLE_SLEEP_STAGES} height={20} />
            </Card>
          )}
        </Column>
        <Column gap="cardGap" flex={1}>
          <Card style={styles.card}>
            <CardHeader icon={Weight} tone="body" title="Weight" />
            <Metric style={styles.value}>{formatWeight(80, { fractionDigits: 1 })}</Metric>
            <Sparkline values={SAMPLE_WEIGHTS_KG} minSpan={2} color="body" />
          </Card>
          {hasRoomForAllCards && (
            <Card style={styles.card}>
              <CardHeader icon={Dumbbell} tone="training" title="Workouts" />
              <Column style={styles.value}>
                <Metric>{formatWeight(82.5)}</Metric>
                <Text variant="footnote" color="textSecondary">
                  New bench record
                </Text>
              </Column>
              <SampleBars />
            </Card>
          )}
        </Column>
      </Row>
    </CompactText>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  ring: { paddingVertical: spacing.sm },
  value: { flexGrow: 1, marginBottom: spacing.lg },
  bars: { gap: 6 },
  bar: { flex: 1, borderRadius: radius.chartBar },
});
