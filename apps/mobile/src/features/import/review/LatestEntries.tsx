import type { ChangeDraft, EntityName, Row } from '@workout-meal-log/domain/changes';
import type { LocalDate } from '@workout-meal-log/domain/dates';
import { orderBy, upperFirst } from 'es-toolkit';
import { type ReactNode, useMemo } from 'react';

import { IconBadge } from '../../../components/IconBadge';
import { ListCard } from '../../../components/list/ListCard';
import { ListRow } from '../../../components/list/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinDetails } from '../../../formatting/joinDetails';
import { describeRow, useDescriptionContext } from '../../activity';

const MAX_ENTRY_COUNT = 3;

interface DatedEntry {
  entity: EntityName;
  row: Row;
  date: LocalDate;
}

function listLatestEntries(drafts: ChangeDraft[]): DatedEntry[] {
  const entries = drafts.flatMap(({ entity, after }) =>
    after && 'date' in after ? [{ entity, row: after, date: after.date }] : [],
  );
  return orderBy(entries, ['date'], ['desc']).slice(0, MAX_ENTRY_COUNT);
}

function EntryRow({ entity, row, date }: DatedEntry): ReactNode {
  const context = useDescriptionContext();
  const { icon, tone, name, summary } = describeRow(entity, row, context);
  const details = [
    context.formatRelativeDate(date),
    'distanceM' in row && row.distanceM !== null && context.formatDistance(row.distanceM),
    'sets' in row && row.sets.length > 0 && context.formatCount(row.sets.length, 'set'),
  ];
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={upperFirst(name)}
      subtitle={joinDetails(details)}
      value={summary}
    />
  );
}

/** Shows a few entries as they will be logged, so that a wrong column or unit is noticed. */
export function LatestEntries({ drafts }: { drafts: ChangeDraft[] }): ReactNode {
  const entries = useMemo(() => listLatestEntries(drafts), [drafts]);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Latest entries" />
      <ListCard>
        {entries.map((entry) => (
          <EntryRow key={entry.row.id} {...entry} />
        ))}
      </ListCard>
    </>
  );
}
