import { MEALS } from '@workout-meal-log/domain/nutrition';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateButton } from '../../../components/form/DateButton';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { ModalSheet } from '../../../components/sheet/ModalSheet';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatter } from '../../../formatting/FormatterContext';
import { size } from '../../../theme/tokens';
import { MEAL_LABELS, type MealSlot } from '../meals';

interface MealSlotButtonProps {
  slot: MealSlot;
  onChange: (slot: MealSlot) => void;
}

/** Shows and changes the meal and the day to which food is added. */
export function MealSlotButton({ slot, onChange }: MealSlotButtonProps): ReactNode {
  const { today, formatRelativeDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date = today } = slot;
  return (
    <>
      <Touchable
        aria-label={`Meal: ${MEAL_LABELS[slot.meal]}, ${formatRelativeDate(date)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Row gap="xs">
          <Text variant="headline">{MEAL_LABELS[slot.meal]}</Text>
          <Icon glyph={ChevronDown} size="small" color="textSecondary" />
        </Row>
        {date !== today && (
          <Text variant="footnote" color="textSecondary">
            {formatRelativeDate(date)}
          </Text>
        )}
      </Touchable>
      {isSheetOpen && (
        <ModalSheet
          title="Add to"
          onClose={() => setIsSheetOpen(false)}
          trailing={
            <DateButton
              value={date}
              onChange={(pickedDate) => onChange({ ...slot, date: pickedDate })}
            />
          }
        >
          <View>
            <List>
              {MEALS.map((meal) => (
                <ListRow
                  key={meal}
                  title={MEAL_LABELS[meal]}
                  isSelected={meal === slot.meal}
                  trailing={meal === slot.meal && <Icon glyph={Check} />}
                  hasChevron={false}
                  onPress={() => {
                    onChange({ ...slot, meal });
                    setIsSheetOpen(false);
                  }}
                />
              ))}
            </List>
          </View>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.minTouchTarget, alignItems: 'center', justifyContent: 'center' },
});
