import type { Actor, Change } from '@workout-meal-log/domain/changes';
import type { LucideIcon } from 'lucide-react-native';
import FileDown from 'lucide-react-native/icons/file-down';
import Heart from 'lucide-react-native/icons/heart';
import Plug from 'lucide-react-native/icons/plug';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import Watch from 'lucide-react-native/icons/watch';

interface ActorBadge {
  label: string;
  icon: LucideIcon;
}

const GARMIN_BADGE: ActorBadge = { label: 'Garmin', icon: Watch };

const ACTOR_BADGES: Record<Actor, ActorBadge> = {
  user: { label: 'You', icon: User },
  coach: { label: 'Coach', icon: Sparkles },
  assistant: { label: 'Assistant', icon: Plug },
  import: { label: 'Import', icon: FileDown },
  health: { label: 'Health', icon: Heart },
};

export const ACTOR_FILTERS: Record<Actor, ActorBadge> = {
  ...ACTOR_BADGES,
  health: { label: 'Health and Garmin', icon: Heart },
};

/** The actor `health` stands for every automatic sync, so the row's source identifies Garmin. */
export function getActorBadge({ actor, before, after }: Change): ActorBadge {
  const row = after ?? before;
  const isFromGarmin = actor === 'health' && row && 'source' in row && row.source === 'garmin';
  return isFromGarmin ? GARMIN_BADGE : ACTOR_BADGES[actor];
}
