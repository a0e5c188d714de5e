import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { CompactText } from '../../components/largeText';
import { ProgressRing } from '../../components/progress/ProgressRing';
import { Column } from '../../components/Stack';

const RING = { diameter: 152, strokeWidth: 14 };

interface RingMessageProps extends PropsWithChildren {
  progress: number;
  title: string;
  message: string;
}

/** Centres a ring around `children`, above a title and a message. */
export function RingMessage({ progress, title, message, children }: RingMessageProps): ReactNode {
  return (
    <Column gap="md" align="center" justify="center" style={styles.container}>
      <ProgressRing {...RING} progress={progress} color="actionPrimary">
        <CompactText>{children}</CompactText>
      </ProgressRing>
      <View>
        <EmptyState title={title} message={message} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
