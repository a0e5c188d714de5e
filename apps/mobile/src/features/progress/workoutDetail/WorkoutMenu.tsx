import { useNavigation } from '@react-navigation/native';
import type { Workout } from '@workout-meal-log/domain/workouts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { type MenuItem, MenuSheet } from '../../../components/sheet/MenuSheet';

interface WorkoutMenuProps {
  workout: Workout;
  onDelete: () => void;
}

export function WorkoutMenu({ workout, onDelete }: WorkoutMenuProps): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const params = { workoutId: workout.id };
  const items: MenuItem[] = [
    {
      label: 'Edit workout',
      icon: Pencil,
      onPress: () => navigation.navigate('LogWorkout', params),
    },
    {
      label: 'Repeat or save as routine',
      icon: Repeat,
      onPress: () => navigation.navigate('ReuseWorkout', params),
    },
    { label: 'Delete workout', icon: Trash2, isDestructive: true, onPress: onDelete },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel="Workout options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={workout.title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
