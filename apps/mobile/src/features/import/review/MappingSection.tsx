import {
  assignField,
  type ColumnMapping,
  FIELDS_BY_KIND,
  IMPORT_KIND_LABELS,
  IMPORT_KINDS,
  type ImportColumn,
  suggestMapping,
} from '@workout-meal-log/domain/import';
import { type ReactNode, useState } from 'react';

import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { ColumnRow } from './ColumnRow';

const COLUMN_PAGE_LENGTH = 50;

interface MappingSectionProps {
  columns: ImportColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingSection({ columns, mapping, onChange }: MappingSectionProps): ReactNode {
  const [shownCount, setShownCount] = useState(COLUMN_PAGE_LENGTH);
  return (
    <>
      <SectionHeader title="Match columns" />
      <SegmentedControl
        accessibilityLabel="Kind of data"
        options={IMPORT_KINDS}
        labels={IMPORT_KIND_LABELS}
        value={mapping.kind}
        onChange={(kind) =>
          onChange(kind === mapping.kind ? mapping : suggestMapping(columns, kind))
        }
      />
      <ListCard>
        {columns.slice(0, shownCount).map((column, index) => (
          <ColumnRow
            key={index}
            column={column}
            fields={FIELDS_BY_KIND[mapping.kind]}
            selectedField={mapping.fields[index] ?? null}
            onSelect={(field) => onChange(assignField(mapping, index, field))}
          />
        ))}
        {columns.length > shownCount && (
          <ListRow
            title="Show more columns"
            hasChevron={false}
            onPress={() => setShownCount(shownCount + COLUMN_PAGE_LENGTH)}
          />
        )}
      </ListCard>
    </>
  );
}
