import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../Card';
import { SeparatorContext } from './ListRow';

/** Puts a separator between its children, each of which renders one `ListRow`. */
export function List({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return rows.map((row, index) => (
    <SeparatorContext key={row.key} value={index > 0}>
      {row}
    </SeparatorContext>
  ));
}

export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      <List>{children}</List>
    </Card>
  );
}

interface ListCardItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Adjacent items look like one `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactNode {
  return (
    <Card style={[styles.card, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      <SeparatorContext value={!isFirst}>{children}</SeparatorContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
