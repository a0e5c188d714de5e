import { getUpcomingEntry, type PlayerState, type SetEntry } from '@workout-meal-log/domain/player';
import { clamp } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../../components/largeText';
import { Screen } from '../../../components/screen/Screen';
import { useScrollIntoView } from '../../../components/screen/useScrollIntoView';
import { Column } from '../../../components/Stack';
import { size, spacing } from '../../../theme/tokens';
import { ExerciseAnimation } from '../../exerciseAnimation';
import { useExercises } from '../../exercises';
import { getStepExercise } from '../describeEntry';
import { PlayerControls } from '../footer/PlayerControls';
import { RestPanel } from '../footer/RestPanel';
import { ExerciseHeading } from '../screen/ExerciseHeading';
import { PlayerHeader } from '../screen/PlayerHeader';
import { ExerciseTools } from './ExerciseTools';
import { NotificationBanner } from './NotificationBanner';
import { RecordBadge } from './RecordBadge';
import { findShortcutEntry, SetShortcut } from './SetShortcut';
import { SetTable } from './SetTable';
import { useExerciseHistory } from './useExerciseHistory';
import { useRpePreference } from './useRpePreference';

const MIN_ANIMATION_HEIGHT = 136;
const MAX_ANIMATION_HEIGHT = 268;
// The system bars, header, heading, tools and footer, at the default text size.
const FIXED_CONTENT_HEIGHT = 432;
// The part of that height that grows with the text.
const FIXED_TEXT_HEIGHT = 150;
const REST_PANEL_EXTRA_HEIGHT = 84;
const SHORTCUT_HEIGHT = size.minTouchTarget + spacing.md;

/** The animation takes the height that the sets leave free. */
function useAnimationHeight(setCount: number, extraHeight: number): number {
  const textGrowthHeight = FIXED_TEXT_HEIGHT * (useFontScale() - 1);
  const usedHeight = FIXED_CONTENT_HEIGHT + textGrowthHeight + setCount * size.setRow + extraHeight;
  const freeHeight = useWindowDimensions().height - usedHeight;
  return clamp(freeHeight, MIN_ANIMATION_HEIGHT, MAX_ANIMATION_HEIGHT);
}

interface SetTableViewProps {
  state: PlayerState;
  entry: SetEntry;
}

export function SetTableView({ state, entry }: SetTableViewProps): ReactNode {
  const { step, setIndex } = entry;
  const exercise = getStepExercise(step, useExercises());
  const history = useExerciseHistory(step, exercise);
  const { isRpeVisible, toggleRpe } = useRpePreference();
  const [tableBottomY, setTableBottomY] = useState(0);

  const isResting = state.timer?.phase === 'rest' && state.pausedAtMs === null;
  const shortcutEntry = findShortcutEntry(state, entry);
  const extraHeight =
    (isResting ? REST_PANEL_EXTRA_HEIGHT : 0) + (shortcutEntry ? SHORTCUT_HEIGHT : 0);
  const animationHeight = useAnimationHeight(step.sets.length, extraHeight);
  const rowY = tableBottomY - (step.sets.length - setIndex) * size.setRow;
  const currentRow = useMemo(() => ({ y: rowY, height: size.setRow }), [rowY]);
  const scrollProps = useScrollIntoView(currentRow);

  return (
    <Screen
      {...scrollProps}
      keyboardDismissMode="on-drag"
      header={
        <>
          <PlayerHeader state={state} />
          {shortcutEntry && <SetShortcut entry={shortcutEntry} />}
        </>
      }
      footerVariant={isResting ? 'panel' : 'plain'}
      footer={
        isResting ? (
          <RestPanel state={state} entry={getUpcomingEntry(state) ?? entry} />
        ) : (
          <PlayerControls state={state} />
        )
      }
    >
      <Column gap="md" onLayout={(event) => setTableBottomY(event.nativeEvent.layout.height)}>
        {isResting && <NotificationBanner />}
        <ExerciseAnimation exercise={exercise} height={animationHeight} />
        <Column gap="sm">
          <ExerciseHeading
            state={state}
            entry={entry}
            trailing={<RecordBadge exerciseId={exercise.id} history={history} />}
          />
          <SetTable
            entry={entry}
            exercise={exercise}
            history={history}
            isRpeVisible={isRpeVisible}
          />
        </Column>
      </Column>
      <ExerciseTools
        entry={entry}
        exercise={exercise}
        isRpeVisible={isRpeVisible}
        onToggleRpe={toggleRpe}
      />
    </Screen>
  );
}
