import { type QueryKey, useQuery } from '@tanstack/react-query';
import type { EntityName, RowByEntity } from '@workout-meal-log/domain/changes';
import { useState } from 'react';

import { readRow } from '../database/rows';
import type { SqliteDatabase } from '../services/SqliteDatabase';
import { useAccount } from './AccountContext';
import type { LogDependency } from './logQueryCache';

interface LogQuery<Result> {
  /** A unique name, followed by every value that `read` uses. */
  key: QueryKey;
  dependsOn: LogDependency[];
  /** Must use an index and return a bounded number of rows. */
  read: (database: SqliteDatabase) => Result;
}

/** Reads synchronously, so there is no loading state, and again after each relevant write. */
export function useLogQuery<Result>({ key, dependsOn, read }: LogQuery<Result>): Result {
  const { database } = useAccount().log;
  const query = useQuery({
    queryKey: key,
    queryFn: () => ({ result: read(database) }),
    initialData: () => ({ result: read(database) }),
    meta: { dependsOn },
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
    throwOnError: true,
  });
  return query.data.result;
}

/** Follows one row; returns `null` once it is deleted. */
export function useRow<Entity extends EntityName>(
  entity: Entity,
  id: string,
): RowByEntity[Entity] | null {
  return useLogQuery({
    key: ['row', entity, id],
    dependsOn: [entity],
    read: (database) => readRow(database, entity, id),
  });
}

interface EditedRow<Row> {
  /** Constant while the form is open, so saving a new row twice creates it once. */
  rowId: string;
  /** The row as it was when the form opened; `null` for a new row. */
  initialRow: Row | null;
}

/** Returns what a form passes to `draftSave`. Omit `existingId` to create a row. */
export function useEditedRow<Entity extends EntityName>(
  entity: Entity,
  existingId: string | undefined,
): EditedRow<RowByEntity[Entity]> {
  const { database, createId } = useAccount().log;
  const [editedRow] = useState(() => {
    const rowId = existingId ?? createId();
    return { rowId, initialRow: readRow(database, entity, rowId) };
  });
  return editedRow;
}
