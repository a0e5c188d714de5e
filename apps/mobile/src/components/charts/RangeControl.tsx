import type { ReactNode } from 'react';

import { SegmentedControl } from '../form/SegmentedControl';
import { CHART_RANGES, type ChartRange } from './chartRanges';

const RANGE_LABELS: Record<ChartRange, string> = {
  month: '1M',
  quarter: '3M',
  halfYear: '6M',
  year: '1Y',
  all: 'All',
};

interface RangeControlProps {
  /** Defaults to every range. */
  options?: readonly ChartRange[];
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeControl({ options = CHART_RANGES, ...props }: RangeControlProps): ReactNode {
  return (
    <SegmentedControl
      accessibilityLabel="Period"
      options={options}
      labels={RANGE_LABELS}
      {...props}
    />
  );
}
