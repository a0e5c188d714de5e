import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { usePlayerDispatch } from '../hooks/usePlayerDispatch';

export function OverviewButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ListOrdered}
      accessibilityLabel="Workout overview"
      onPress={() => navigation.navigate('PlayerOverview')}
    />
  );
}

export function MuteButton({ isMuted }: { isMuted: boolean }): ReactNode {
  const dispatch = usePlayerDispatch();
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      accessibilityLabel={isMuted ? 'Turn sound on' : 'Turn sound off'}
      onPress={() => dispatch({ type: 'editWorkout', changes: { isMuted: !isMuted } })}
    />
  );
}
