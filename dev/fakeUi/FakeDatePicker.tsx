import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
  type LocalDate,
} from '@workout-meal-log/domain/dates';
import { Stepper } from '@workout-meal-log/mobile/src/components/form/Stepper';
import { CompactText } from '@workout-meal-log/mobile/src/components/largeText';
import { ModalSheet } from '@workout-meal-log/mobile/src/components/sheet/ModalSheet';
import { Column, Row } from '@workout-meal-log/mobile/src/components/Stack';
import { Text } from '@workout-meal-log/mobile/src/components/Text';
import { Touchable } from '@workout-meal-log/mobile/src/components/Touchable';
import { useFormatter } from '@workout-meal-log/mobile/src/formatting/FormatterContext';
import type { DatePickerProps } from '@workout-meal-log/mobile/src/services/UiServices';
import { radius, size } from '@workout-meal-log/mobile/src/theme/tokens';
import { useColors } from '@workout-meal-log/mobile/src/theme/useColors';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

const GRID_DAY_COUNT = 6 * DAYS_PER_WEEK;
const MAX_DAYS_PER_MONTH = 31;

function getMonthStart(date: LocalDate): LocalDate {
  return date.replace(/\d\d$/, '01');
}

export function FakeDatePicker({
  title,
  value,
  maxDate,
  onPick,
  onClose,
}: DatePickerProps): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const { firstDate } = getWeekRange(monthStart);
  const dates = listDates({ firstDate, lastDate: addDays(firstDate, GRID_DAY_COUNT - 1) });

  function stepMonth(direction: 1 | -1): void {
    setMonthStart(getMonthStart(addDays(monthStart, direction > 0 ? MAX_DAYS_PER_MONTH : -1)));
  }

  function pickDate(date: LocalDate): void {
    onPick(date);
    onClose();
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <CompactText>
        <Stepper valueName="month" onStep={stepMonth}>
          <Text variant="bodyStrong">{formatDate(monthStart, 'month')}</Text>
        </Stepper>
        <Row style={styles.grid}>
          {dates.slice(0, DAYS_PER_WEEK).map((date) => (
            <Text
              key={date}
              variant="caption"
              color="textTertiary"
              align="center"
              style={styles.cell}
            >
              {formatDate(date, 'weekdayShort')}
            </Text>
          ))}
          {dates.map((date) => (
            <Column key={date} align="center" style={styles.cell}>
              {getMonthStart(date) === monthStart && (
                <Touchable
                  aria-label={date}
                  disabled={maxDate !== undefined && date > maxDate}
                  onPress={() => pickDate(date)}
                  style={[styles.day, date === value && { backgroundColor: colors.actionPrimary }]}
                >
                  <Text
                    variant="bodyStrong"
                    color={date === value ? 'onActionPrimary' : 'textPrimary'}
                  >
                    {formatDate(date, 'day')}
                  </Text>
                </Touchable>
              )}
            </Column>
          ))}
        </Row>
      </CompactText>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignContent: 'flex-start', minHeight: 7 * size.minTouchTarget },
  cell: { width: '14.28%', paddingBottom: 4 },
  day: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
