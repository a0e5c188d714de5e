import type { WorkoutTemplate } from '@workout-meal-log/domain/plans';
import { isEnduranceType } from '@workout-meal-log/domain/player';
import { compact, maxBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/Stack';
import { Statistic } from '../../../components/Statistic';
import { type Formatter, useFormatter } from '../../../formatting/FormatterContext';
import { describeMainSet, formatEstimate } from '../describePlan';

interface Figure {
  label: string;
  value: string;
}

function findMostCommon(values: number[]): number | undefined {
  return maxBy(uniq(values), (value) => values.filter((other) => other === value).length);
}

function listFigures(template: WorkoutTemplate, formatter: Formatter): Figure[] {
  const time = { label: 'Time', value: formatEstimate(template, formatter) };
  if (isEnduranceType(template.type)) {
    const mainSet = describeMainSet(template.steps, formatter);
    return mainSet === null ? [time] : [time, { label: 'Target', value: mainSet }];
  }

  const restSecBySet = template.steps
    .filter(({ kind }) => kind !== 'rest')
    .flatMap(({ sets, restSec }) => sets.map(() => restSec));
  const usualRestSec = findMostCommon(compact(restSecBySet));
  return compact([
    time,
    {
      label: template.type === 'yoga' ? 'Holds' : 'Sets',
      value: formatter.formatNumber(restSecBySet.length),
    },
    usualRestSec !== undefined && { label: 'Rest', value: formatter.formatStopwatch(usualRestSec) },
  ]);
}

export function TemplateFigures({ template }: { template: WorkoutTemplate }): ReactNode {
  const formatter = useFormatter();
  return (
    <Row gap="md" style={styles.figures}>
      {listFigures(template, formatter).map(({ label, value }) => (
        <Statistic key={label} label={label} value={value} style={styles.figure} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figures: { flexWrap: 'wrap' }, figure: { minWidth: '28%' } });
