import type { PlannedWorkout } from '@workout-meal-log/domain/plans';
import type { LucideIcon } from 'lucide-react-native';
import Bot from 'lucide-react-native/icons/bot';
import Sparkles from 'lucide-react-native/icons/sparkles';

interface AuthorBadge {
  label: string;
  icon: LucideIcon;
}

/** The user's own plans have no badge. */
export const AUTHOR_BADGES: Record<PlannedWorkout['createdBy'], AuthorBadge | null> = {
  user: null,
  coach: { label: 'Coach', icon: Sparkles },
  assistant: { label: 'Assistant', icon: Bot },
};
