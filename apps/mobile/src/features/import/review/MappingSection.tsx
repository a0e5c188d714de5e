import {
  assignField,
  type ColumnMapping,
  FIELDS_BY_KIND,
  IMPORT_FIELD_LABELS,
  IMPORT_KIND_LABELS,
  IMPORT_KINDS,
  type ImportColumn,
  type ImportKind,
  suggestMapping,
} from '@workout-meal-log/domain/import';
import { type ReactNode, useState } from 'react';

import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { MenuItem } from '../../../components/sheet/MenuSheet';
import { SelectRow } from './SelectRow';

const COLUMN_PAGE_LENGTH = 50;

const KIND_DESCRIPTIONS: Record<ImportKind, string> = {
  sets: 'Each row is one set of an exercise',
  workouts: 'Each row is a whole workout, such as a run',
  food: 'Each row is a food or a meal',
  body: 'Each row is a weigh-in or a measurement',
  sleep: 'Each row is a night',
};

interface MappingSectionProps {
  columns: ImportColumn[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingSection({ columns, mapping, onChange }: MappingSectionProps): ReactNode {
  const [shownCount, setShownCount] = useState(COLUMN_PAGE_LENGTH);

  const kindItems = IMPORT_KINDS.map((kind) => ({
    label: IMPORT_KIND_LABELS[kind],
    description: KIND_DESCRIPTIONS[kind],
    isSelected: kind === mapping.kind,
    onPress: () => onChange(kind === mapping.kind ? mapping : suggestMapping(columns, kind)),
  }));

  function listFieldItems(columnIndex: number): MenuItem[] {
    return [null, ...FIELDS_BY_KIND[mapping.kind]].map((field) => ({
      label: field ? IMPORT_FIELD_LABELS[field] : 'Skip',
      isSelected: field === (mapping.fields[columnIndex] ?? null),
      onPress: () => onChange(assignField(mapping, columnIndex, field)),
    }));
  }

  return (
    <>
      <SectionHeader title="Match columns" />
      <ListCard>
        <SelectRow title="Kind of data" items={kindItems} />
      </ListCard>
      <ListCard>
        {columns.slice(0, shownCount).map(({ header, sampleValue }, index) => (
          <SelectRow
            key={index}
            title={header}
            subtitle={sampleValue || 'Empty'}
            items={listFieldItems(index)}
            isMuted={!mapping.fields[index]}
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
