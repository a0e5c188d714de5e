import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Logo } from '../../components/Logo';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

const LOGO_SIZE = 56;

export function LinkIntro(): ReactNode {
  return (
    <Column gap="sm" align="center" style={styles.intro}>
      <Row gap="lg" aria-hidden style={styles.illustration}>
        <Logo size={LOGO_SIZE} />
        <Icon glyph={ArrowLeftRight} color="textTertiary" />
        <IconBadge icon={Watch} size="large" tone="training" />
      </Row>
      <Text role="heading" variant="title" align="center">
        Train with your Garmin
      </Text>
      <Text color="textSecondary" align="center">
        Once linked, what you record on your watch lands in your log, with heart rate and route.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { padding: spacing.lg },
  illustration: { paddingVertical: spacing.md },
});
