import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/list/ListRow';
import { useFormatter } from '../../formatting/FormatterContext';
import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import type { ExportState } from './fetchExport';

type ActiveState = Exclude<ExportState, { status: 'idle' | 'failed' }>;

function StatusRow({ state }: { state: ActiveState }): ReactNode {
  const { formatFileSize } = useFormatter();
  const spinner = <ActivityIndicator aria-hidden color={useColors().textPrimary} />;

  switch (state.status) {
    case 'syncing':
      return <ListRow leading={spinner} title="Syncing" subtitle="Sending your latest changes" />;
    case 'downloading':
      return (
        <ListRow
          leading={spinner}
          title="Downloading"
          subtitle="Keep the app open"
          value={state.receivedBytes > 0 ? formatFileSize(state.receivedBytes) : undefined}
        />
      );
    case 'ready':
      return (
        <ListRow
          leading={<Icon glyph={CircleCheck} color="textPrimary" />}
          title="Ready"
          subtitle={state.file.name}
          value={formatFileSize(state.file.sizeBytes)}
        />
      );
  }
}

/** Renders nothing unless an export is running or ready. */
export function ExportStatus({ state }: { state: ExportState }): ReactNode {
  const colors = useColors();
  if (state.status === 'idle' || state.status === 'failed') return null;
  return (
    <View accessible role="status" style={[styles.panel, { backgroundColor: colors.control }]}>
      <StatusRow state={state} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.control, paddingHorizontal: spacing.lg, marginBottom: spacing.xs },
});
