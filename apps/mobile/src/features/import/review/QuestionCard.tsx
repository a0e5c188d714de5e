import type { ImportQuestion } from '@workout-meal-log/domain/import';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip } from '../../../components/form/Chip';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

interface QuestionCardProps {
  question: ImportQuestion;
  answer: string | undefined;
  onAnswer: (value: string) => void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Column>
        <Text variant="bodyStrong">{question.title}</Text>
        <Text variant="footnote" color="textSecondary">
          {question.example}
        </Text>
      </Column>
      <Row role="radiogroup" aria-label={question.title} gap="sm" style={styles.options}>
        {question.options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
            style={styles.option}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  options: { flexWrap: 'wrap' },
  option: { flexGrow: 1 },
});
