import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useServices } from '../services/ServicesContext';

/** Opens a web address. Nest it in a `Text`, whose style it inherits. */
export function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  const { openUrl } = useServices();
  return (
    <Text role="link" onPress={() => openUrl(url)} style={styles.link}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
