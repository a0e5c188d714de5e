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
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** The expanded form of a calendar row. */
export function DayCard({
  date,
  title,
  subtitle,
  badge,
  trailing,
  children,
}: DayCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <DateLabel date={date} />
        <Column flex={1}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Row style={styles.details}>
            <Text variant="footnote" color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </Text>
            {badge}
          </Row>
        </Column>
        <Row style={styles.trailing}>{trailing}</Row>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  details: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  subtitle: { flexShrink: 1 },
  // Aligns the glyph of a plain icon button with the card's padding.
  trailing: { marginRight: -spacing.md },
});
