import type { Actor } from '@workout-meal-log/domain/changes';
import type { LucideIcon } from 'lucide-react-native';
import FileDown from 'lucide-react-native/icons/file-down';
import Heart from 'lucide-react-native/icons/heart';
import Plug from 'lucide-react-native/icons/plug';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';

export const ACTOR_BADGES: Record<Actor, { label: string; icon: LucideIcon }> = {
  user: { label: 'You', icon: User },
  coach: { label: 'Coach', icon: Sparkles },
  assistant: { label: 'Assistant', icon: Plug },
  import: { label: 'Import', icon: FileDown },
  health: { label: 'Health', icon: Heart },
};
