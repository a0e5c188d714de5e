import { MAX_MEAL_TEXT_LENGTH } from '@workout-meal-log/food-catalog';
import type { ReactNode } from 'react';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { SearchField } from '../../../components/form/SearchField';
import { useEstimatedLineCount } from '../../../components/form/useEstimatedLineCount';
import { Column, Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';

// The screen margins and the field's two icons.
const HORIZONTAL_INSET = 128;

interface FoodTextFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Shown beside the field while it is empty. */
  trailing: ReactNode;
}

export function FoodTextField({ text, onChangeText, trailing }: FoodTextFieldProps): ReactNode {
  const { formatNumber } = useFormatter();
  const lineCount = useEstimatedLineCount(text, HORIZONTAL_INSET);
  return (
    <>
      <Row gap="sm">
        <Column flex={1}>
          <SearchField
            placeholder="Search or describe"
            value={text}
            onChangeText={onChangeText}
            maxLength={MAX_MEAL_TEXT_LENGTH}
            autoFocus
            multiline
            numberOfLines={lineCount}
            submitBehavior="blurAndSubmit"
          />
        </Column>
        {text === '' && trailing}
      </Row>
      {text.length >= MAX_MEAL_TEXT_LENGTH && (
        <ErrorMessage
          message={`Only the first ${formatNumber(MAX_MEAL_TEXT_LENGTH)} characters are read.`}
        />
      )}
    </>
  );
}
