import { isAwaitingStart, type PlayerState } from '@workout-meal-log/domain/player';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';

import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';

const SELECTABLE_MODES = ['gps', 'indoor'] as const;
const MODE_LABELS = { gps: 'Outdoor', indoor: 'Indoor' };
const STATUS_LABELS = {
  gps: 'GPS on',
  indoor: 'Indoor',
  unavailable: 'No GPS',
  watch: 'Your watch measures the distance',
};

/** Before the start, the choice between outdoor and indoor. Afterwards, the state of GPS. */
export function LocationStatus({ state }: { state: PlayerState }): ReactNode {
  const dispatch = usePlayerDispatch();
  const { locationMode, recentRoute } = state;

  if (isAwaitingStart(state)) {
    return (
      <SegmentedControl
        accessibilityLabel="Location"
        options={SELECTABLE_MODES}
        labels={MODE_LABELS}
        value={locationMode === 'indoor' ? 'indoor' : 'gps'}
        onChange={(mode) => dispatch({ type: 'setLocationMode', locationMode: mode })}
      />
    );
  }

  const isSearching = locationMode === 'gps' && recentRoute.length === 0;
  const isRecording = locationMode === 'gps' && !isSearching;
  return (
    <Row gap="sm" justify="center">
      <Icon
        glyph={isRecording ? LocateFixed : LocateOff}
        size="small"
        color={isRecording ? 'training' : 'textSecondary'}
      />
      <Text variant="footnote" color="textSecondary">
        {isSearching ? 'Looking for GPS' : STATUS_LABELS[locationMode]}
      </Text>
    </Row>
  );
}
