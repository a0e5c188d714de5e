import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';

export function CreateExerciseIconButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon={Plus} accessibilityLabel="New exercise" onPress={onPress} />;
}

export function CreateExerciseButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button variant="secondary" icon={Plus} label="Create your own" onPress={onPress} />;
}
