import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Statistic } from '../../../components/Statistic';

/** A statistic that shares the free width of its row. */
export function Stat(props: { label: string; value: string }): ReactNode {
  return <Statistic {...props} style={styles.statistic} />;
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1 } });
