import type { PortionedFood } from '@workout-meal-log/domain/nutrition';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { ManualFoodSheet } from '../editor/ManualFoodSheet';
import { FoodPickerSheet } from '../search/FoodPickerSheet';
import { AiParserStatus } from './AiParserStatus';
import type { AiParser } from './useAiParser';

interface UnmatchedWordsCardProps {
  words: string[];
  aiParser: AiParser;
  onResolve: (food: PortionedFood) => void;
}

export function UnmatchedWordsCard({
  words,
  aiParser,
  onResolve,
}: UnmatchedWordsCardProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'search' | 'manual' | null>(null);
  const text = words.join(' ');

  function resolveManually(sheet: 'search' | 'manual'): void {
    aiParser.cancelParsing();
    setOpenSheet(sheet);
  }

  return (
    <Card style={styles.card}>
      <CardHeader icon={CircleQuestionMark} title="Not recognised" detail="Not in the total" />
      <Text variant="headline">“{text}”</Text>
      <AiParserStatus status={aiParser.status} />
      <Row gap="sm" style={styles.buttons}>
        <Button
          variant="secondary"
          size="medium"
          icon={Search}
          label="Search"
          onPress={() => resolveManually('search')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          size="medium"
          icon={Pencil}
          label="Enter manually"
          onPress={() => resolveManually('manual')}
          style={styles.button}
        />
      </Row>
      {openSheet === 'search' && (
        <FoodPickerSheet
          title="Find the food"
          initialQuery={text}
          onPick={onResolve}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'manual' && (
        <ManualFoodSheet
          initialName={text}
          onSubmit={onResolve}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  buttons: { flexWrap: 'wrap', paddingTop: spacing.xs },
  button: { flexGrow: 1 },
});
