import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { size, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface PlanNoteProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  text: string;
  onPress?: () => void;
}

/** One line below the count of the preview. */
export function PlanNote({
  icon,
  iconColor = 'textSecondary',
  text,
  onPress,
}: PlanNoteProps): ReactNode {
  const borderColor = useColors().separator;
  const content = (
    <Row gap="sm" style={[styles.note, { borderColor }]}>
      <Icon glyph={icon} size="small" color={iconColor} />
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon glyph={ChevronRight} size="small" color="textTertiary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  note: { borderTopWidth: 1, minHeight: size.listRow, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
