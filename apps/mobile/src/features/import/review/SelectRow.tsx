import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/list/ListRow';
import { type MenuItem, MenuSheet } from '../../../components/sheet/MenuSheet';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';

interface SelectRowProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  isMuted?: boolean;
}

/** Shows the selected one of `items`, and opens a menu of them all. */
export function SelectRow({ title, subtitle, items, isMuted }: SelectRowProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        hasChevron={false}
        onPress={() => setIsMenuOpen(true)}
        trailing={
          <Row gap="sm" style={styles.selection}>
            <Text
              variant={isMuted ? 'body' : 'bodyStrong'}
              color={isMuted ? 'textSecondary' : 'textPrimary'}
              align="right"
              style={styles.value}
            >
              {items.find(({ isSelected }) => isSelected)?.label}
            </Text>
            <Icon glyph={ChevronsUpDown} size="small" color="textTertiary" />
          </Row>
        }
      />
      {isMenuOpen && <MenuSheet title={title} items={items} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ selection: { maxWidth: '65%' }, value: { flexShrink: 1 } });
