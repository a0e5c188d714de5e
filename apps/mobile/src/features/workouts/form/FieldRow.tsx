import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { ListRow } from '../../../components/list/ListRow';
import { spacing } from '../../../theme/tokens';

interface FieldRowProps extends PropsWithChildren {
  label: string;
  errorMessage?: string;
}

/** A list row with its controls at the end and their error below. */
export function FieldRow({ label, errorMessage, children }: FieldRowProps): ReactNode {
  return (
    <View style={errorMessage !== undefined && styles.invalidRow}>
      <ListRow title={label} trailing={children} />
      <ErrorMessage message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ invalidRow: { paddingBottom: spacing.md } });
