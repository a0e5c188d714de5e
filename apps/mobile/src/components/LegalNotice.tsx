import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { spacing } from '../theme/tokens';
import { Row } from './Stack';
import { Text } from './Text';
import { FOOTNOTE_HIT_SLOP } from './TextButton';
import { Touchable } from './Touchable';

function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  const { openUrl } = useServices();
  return (
    <Touchable role="link" hitSlop={FOOTNOTE_HIT_SLOP} onPress={() => openUrl(url)}>
      <Text variant="footnote" color="textTertiary" style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

interface LegalNoticeProps {
  text: string;
  privacyLabel?: string;
}

/** Shows `text`, followed by links to the terms and the privacy policy. */
export function LegalNotice({
  text,
  privacyLabel = 'Privacy Policy',
}: LegalNoticeProps): ReactNode {
  const { config } = useServices();
  return (
    <Row justify="center" style={styles.notice}>
      <Text variant="footnote" color="textTertiary" align="center">
        {text}
      </Text>
      <Row gap="xs">
        <ExternalLink label="Terms" url={config.termsUrl} />
        <Text variant="footnote" color="textTertiary">
          and
        </Text>
        <ExternalLink label={privacyLabel} url={config.privacyPolicyUrl} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { flexWrap: 'wrap', columnGap: spacing.xs, paddingTop: spacing.xs },
  link: { textDecorationLine: 'underline' },
});
