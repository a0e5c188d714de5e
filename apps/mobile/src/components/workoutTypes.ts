import type { WorkoutType } from '@workout-meal-log/domain/workouts';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import Shapes from 'lucide-react-native/icons/shapes';
import Timer from 'lucide-react-native/icons/timer';

export const WORKOUT_TYPE_LABELS: Record<WorkoutType, string> = {
  strength: 'Strength',
  run: 'Run',
  ride: 'Ride',
  yoga: 'Yoga',
  hold: 'Hold',
  other: 'Other',
};

export const WORKOUT_TYPE_ICONS: Record<WorkoutType, LucideIcon> = {
  strength: Dumbbell,
  run: Footprints,
  ride: Bike,
  yoga: Flower2,
  hold: Timer,
  other: Shapes,
};
