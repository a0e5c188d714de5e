import { MCP_PATH } from '@workout-meal-log/domain/assistant';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { CompactText } from '../../components/largeText';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { useCopyText } from './useCopyText';

export function AddressField(): ReactNode {
  const colors = useColors();
  const copyText = useCopyText();
  const address = `${useServices().config.apiUrl}${MCP_PATH}`;

  return (
    <Row style={[styles.field, { backgroundColor: colors.control }]}>
      <CompactText>
        <Text selectable variant="bodyStrong" style={styles.address}>
          {address}
        </Text>
      </CompactText>
      <IconButton
        variant="plain"
        icon={Copy}
        accessibilityLabel="Copy address"
        onPress={() => copyText(address, 'Address copied')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.control, paddingLeft: spacing.md },
  address: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
});
