import { type Actor, ACTORS } from '@workout-meal-log/domain/changes';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { ACTOR_FILTERS } from './actors';

const EVERYONE = { label: 'Everyone', icon: ListFilter };

interface ActorFilterButtonProps {
  /** `null` shows every actor. */
  value: Actor | null;
  onChange: (actor: Actor | null) => void;
}

export function ActorFilterButton({ value, onChange }: ActorFilterButtonProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = [null, ...ACTORS].map((actor) => ({
    ...(actor ? ACTOR_FILTERS[actor] : EVERYONE),
    isSelected: actor === value,
    onPress: () => onChange(actor),
  }));
  return (
    <>
      <IconButton
        icon={ListFilter}
        accessibilityLabel="Filter"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title="Show changes by" items={items} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
