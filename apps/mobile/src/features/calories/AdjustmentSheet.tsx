import { computeCorrectionKcal, convertRateToDailyKcal } from '@workout-meal-log/domain/targets';
import { toDisplayValue, toStoredValue, type Unit } from '@workout-meal-log/domain/units';
import { round } from 'es-toolkit';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { List } from '../../components/list/ListCard';
import { ListRow } from '../../components/list/ListRow';
import { Metric } from '../../components/Metric';
import { SectionFootnote } from '../../components/SectionHeader';
import { ModalSheet } from '../../components/sheet/ModalSheet';
import { Column } from '../../components/Stack';
import { useFormatter } from '../../formatting/FormatterContext';
import { spacing } from '../../theme/tokens';
import { LIMIT_EXPLANATIONS } from './describeAdjustment';
import type { AdjustedTarget } from './targetQueries';

const RATE_FRACTION_DIGITS = 2;
const PRECISION_OF_TENS = -1;

interface AdjustmentSheetProps {
  target: AdjustedTarget;
  onClose: () => void;
}

/** Subtracts the rates as they are displayed in `unit`, so that the three rows add up. */
function subtractDisplayedRates(firstKg: number, secondKg: number, unit: Unit): number {
  const first = round(toDisplayValue(firstKg, unit), RATE_FRACTION_DIGITS);
  const second = round(toDisplayValue(secondKg, unit), RATE_FRACTION_DIGITS);
  return toStoredValue(first - second, unit);
}

/** Shows the arithmetic of one weekly adjustment. */
export function AdjustmentSheet({ target, onClose }: AdjustmentSheetProps): ReactNode {
  const { units, formatDate, formatKcal, formatWeight } = useFormatter();
  const { previousKcal, paceKgPerWeek, observedKgPerWeek, limit } = target.adjustment;
  const correctionKcal = computeCorrectionKcal(target.adjustment);
  const limitKcal = target.kcal - previousKcal - correctionKcal;
  const hasObservedRate = observedKgPerWeek !== null;
  const unitWeightKg = toStoredValue(1, units.weight);
  const unitWeightKcal = round(convertRateToDailyKcal(unitWeightKg), PRECISION_OF_TENS);

  function formatRate(rateKgPerWeek: number): string {
    return `${formatWeight(rateKgPerWeek, { fractionDigits: RATE_FRACTION_DIGITS, isSigned: true })} a week`;
  }

  return (
    <ModalSheet title={formatDate(target.date, 'long')} onClose={onClose}>
      <Column style={{ paddingHorizontal: spacing.xs }}>
        <List>
          {hasObservedRate && <ListRow title="Your pace" value={formatRate(paceKgPerWeek)} />}
          {hasObservedRate && (
            <ListRow title="Your weigh-ins" value={formatRate(observedKgPerWeek)} />
          )}
          {hasObservedRate && (
            <ListRow
              title="Difference"
              value={formatRate(
                subtractDisplayedRates(paceKgPerWeek, observedKgPerWeek, units.weight),
              )}
            />
          )}
          <ListRow title="Previous target" value={formatKcal(previousKcal)} />
          {hasObservedRate && (
            <ListRow title="Correction" value={formatKcal(correctionKcal, { isSigned: true })} />
          )}
          {limit && (
            <ListRow title="Safety limit" value={formatKcal(limitKcal, { isSigned: true })} />
          )}
          <ListRow
            title="New target"
            trailing={<Metric variant="metricSmall">{formatKcal(target.kcal)}</Metric>}
          />
        </List>
      </Column>
      {limit && <Banner icon={ShieldCheck} title="Limited." message={LIMIT_EXPLANATIONS[limit]} />}
      {hasObservedRate ? (
        <SectionFootnote>
          The weigh-ins are those of the two weeks before. A difference of{' '}
          {formatWeight(unitWeightKg)} a week equals about {formatKcal(unitWeightKcal)} a day.
        </SectionFootnote>
      ) : (
        <SectionFootnote>
          The two weeks before had too few weigh-ins to follow your weight, so your target was only
          raised to maintenance.
        </SectionFootnote>
      )}
    </ModalSheet>
  );
}
