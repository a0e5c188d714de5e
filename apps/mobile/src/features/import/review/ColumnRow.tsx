import {
  IMPORT_FIELD_LABELS,
  type ImportColumn,
  type ImportField,
} from '@workout-meal-log/domain/import';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/list/ListRow';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { Text } from '../../../components/Text';

function getFieldLabel(field: ImportField | null): string {
  return field ? IMPORT_FIELD_LABELS[field] : 'Skip';
}

interface ColumnRowProps {
  column: ImportColumn;
  fields: readonly ImportField[];
  /** `null` skips the column. */
  selectedField: ImportField | null;
  onSelect: (field: ImportField | null) => void;
}

export function ColumnRow({ column, fields, selectedField, onSelect }: ColumnRowProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = [null, ...fields].map((field) => ({
    label: getFieldLabel(field),
    isSelected: field === selectedField,
    onPress: () => onSelect(field),
  }));

  return (
    <>
      <ListRow
        title={column.header}
        subtitle={column.sampleValue || 'Empty'}
        hasChevron={false}
        onPress={() => setIsMenuOpen(true)}
        trailing={
          <>
            <Text
              variant={selectedField ? 'bodyStrong' : 'body'}
              color={selectedField ? 'textPrimary' : 'textSecondary'}
              align="right"
              style={styles.field}
            >
              {getFieldLabel(selectedField)}
            </Text>
            <Icon glyph={ChevronsUpDown} size="small" color="textTertiary" />
          </>
        }
      />
      {isMenuOpen && (
        <MenuSheet title={column.header} items={menuItems} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '45%' } });
