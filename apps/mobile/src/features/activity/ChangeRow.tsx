import type { Change } from '@workout-meal-log/domain/changes';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconBadge } from '../../components/IconBadge';
import { useIsLargeText } from '../../components/largeText';
import { SeparatorContext } from '../../components/list/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../formatting/FormatterContext';
import { joinDetails } from '../../formatting/joinDetails';
import { radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { getActorBadge } from './actors';
import type { ChangeDescription } from './descriptions/describeChange';

interface ChangeRowProps {
  change: Change;
  description: ChangeDescription;
  isUndone?: boolean;
  onPress?: () => void;
  onUndo?: () => void;
}

function UndoControl({ description, isUndone, onUndo }: ChangeRowProps): ReactNode {
  const borderColor = useColors().outline;
  if (isUndone) {
    return (
      <Text variant="footnote" color="textTertiary">
        Undone
      </Text>
    );
  }
  if (!onUndo) return null;
  return (
    <Touchable
      aria-label={`Undo: ${description.title}`}
      hitSlop={spacing.sm}
      onPress={onUndo}
      style={[styles.undoButton, { borderColor }]}
    >
      <Text variant="footnoteStrong">Undo</Text>
    </Touchable>
  );
}

/** What changed, who changed it and when. */
export function ChangeRow(props: ChangeRowProps): ReactNode {
  const { change, description, isUndone, onPress } = props;
  const { formatTime } = useFormatter();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const separator = use(SeparatorContext) && { borderTopWidth: 1, borderColor: colors.separator };

  const text = (
    <>
      <Text
        variant="bodyStrong"
        color={isUndone ? 'textTertiary' : 'textPrimary'}
        numberOfLines={2}
        style={isUndone && styles.undoneTitle}
      >
        {description.title}
      </Text>
      <Row style={styles.details}>
        <Badge {...getActorBadge(change)} />
        <Text variant="footnote" color="textSecondary">
          {joinDetails([formatTime(change.createdAt), description.summary])}
        </Text>
      </Row>
    </>
  );

  return (
    <Row gap="md">
      {!isLargeText && (
        <IconBadge icon={description.icon} tone={isUndone ? 'neutral' : description.tone} />
      )}
      <Row gap="sm" flex={1} style={separator}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.text}>
            {text}
          </Touchable>
        ) : (
          <View style={styles.text}>{text}</View>
        )}
        <UndoControl {...props} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  details: { flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs },
  undoneTitle: { textDecorationLine: 'line-through' },
  undoButton: {
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
