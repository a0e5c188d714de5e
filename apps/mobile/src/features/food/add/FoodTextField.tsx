import { MAX_MEAL_TEXT_LENGTH } from '@workout-meal-log/food-catalog';
import { clamp } from 'es-toolkit';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { SearchField } from '../../../components/form/SearchField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { useFormatter } from '../../../formatting/FormatterContext';

const MAX_LINE_COUNT = 4;
const AVERAGE_CHARACTER_WIDTH = 7.7;
// The screen margins and the field's two icons.
const HORIZONTAL_INSET = 128;

function useEstimatedLineCount(text: string): number {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = text.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  return clamp(Math.ceil(textWidth / (width - HORIZONTAL_INSET)), 1, MAX_LINE_COUNT);
}

interface FoodTextFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  onScan: () => void;
}

export function FoodTextField({ text, onChangeText, onScan }: FoodTextFieldProps): ReactNode {
  const { formatNumber } = useFormatter();
  const lineCount = useEstimatedLineCount(text);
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
        {text === '' && (
          <IconButton icon={ScanBarcode} accessibilityLabel="Scan barcode" onPress={onScan} />
        )}
      </Row>
      {text.length >= MAX_MEAL_TEXT_LENGTH && (
        <ErrorMessage
          message={`Only the first ${formatNumber(MAX_MEAL_TEXT_LENGTH)} characters are read.`}
        />
      )}
    </>
  );
}
