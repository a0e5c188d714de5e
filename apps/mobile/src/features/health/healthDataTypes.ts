import type { WriteBackEntity } from '@workout-meal-log/domain/health';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';

import type { HealthReadType } from '../../services/HealthServices';
import type { Tone } from '../../theme/tones';

export interface HealthDataType<Name> {
  name: Name;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
}

export const READ_DATA_TYPES: HealthDataType<HealthReadType>[] = [
  {
    name: 'workouts',
    icon: Footprints,
    tone: 'training',
    title: 'Workouts',
    subtitle: 'From other apps, with routes',
  },
  {
    name: 'heartRate',
    icon: Heart,
    tone: 'heartRate',
    title: 'Heart rate',
    subtitle: 'During your workouts',
  },
  { name: 'sleep', icon: Moon, tone: 'sleep', title: 'Sleep', subtitle: 'From any watch or ring' },
  { name: 'weighIns', icon: Weight, tone: 'body', title: 'Weight', subtitle: 'From your scale' },
];

export const WRITTEN_DATA_TYPES: HealthDataType<WriteBackEntity>[] = [
  {
    name: 'workout',
    icon: Dumbbell,
    tone: 'training',
    title: 'Workouts you log',
    subtitle: 'Time, distance and energy',
  },
  {
    name: 'foodEntry',
    icon: Utensils,
    tone: 'calories',
    title: 'Food',
    subtitle: 'Calories and macros',
  },
  {
    name: 'bodyMetric',
    icon: Ruler,
    tone: 'body',
    title: 'Weigh-ins',
    subtitle: 'Weight and measurements',
  },
];
