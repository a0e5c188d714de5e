import type { ReactNode } from 'react';

import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { CHART_RANGES, type ChartRange } from './chartRanges';

const RANGE_LABELS: Record<ChartRange, string> = {
  month: '1M',
  quarter: '3M',
  halfYear: '6M',
  year: '1Y',
  all: 'All',
};

interface RangeControlProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeControl(props: RangeControlProps): ReactNode {
  return (
    <SegmentedControl
      accessibilityLabel="Period"
      options={CHART_RANGES}
      labels={RANGE_LABELS}
      {...props}
    />
  );
}
