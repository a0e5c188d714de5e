import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { List } from '../list/ListCard';
import { ListRow } from '../list/ListRow';
import { ModalSheet } from './ModalSheet';

export interface MenuItem {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Also called when an item is pressed. */
  onClose: () => void;
}

/** A list of actions, or of options with one selected. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <ModalSheet title={title} onClose={onClose}>
      <View>
        <List>
          {items.map(({ label, description, icon, isSelected, isDestructive, onPress }, index) => (
            <ListRow
              key={index}
              title={label}
              titleColor={isDestructive ? 'danger' : 'textPrimary'}
              subtitle={description}
              leading={
                icon && <Icon glyph={icon} color={isDestructive ? 'danger' : 'textSecondary'} />
              }
              trailing={isSelected && <Icon glyph={Check} />}
              isSelected={isSelected}
              hasChevron={false}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </List>
      </View>
    </ModalSheet>
  );
}
