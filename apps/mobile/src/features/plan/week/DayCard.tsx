import type { LocalDate } from '@workout-meal-log/domain/dates';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';
import { DateLabel } from './DateLabel';

interface DayCardProps extends PropsWithChildren {
  date: LocalDate;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

/** The expanded form of a calendar row. */
export function DayCard({ date, title, subtitle, trailing, children }: DayCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <DateLabel date={date} />
        <Column flex={1}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        <Row style={styles.trailing}>{trailing}</Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  // Aligns the glyph of a plain icon button with the card's padding.
  trailing: { marginRight: -spacing.md },
});
