import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { entityNameSchema } from '@workout-meal-log/domain/changes';
import { useId } from 'react';

import { useAccount } from '../../../account/AccountContext';
import { type ImportPlan, type ImportSettings, planImport } from '../importPlan';
import type { ParsedFile } from '../readImportFile';

/** Plans again when `settings` or the log changes. `file` must not change while this is mounted. */
export function useImportPlan(
  file: ParsedFile,
  settings: ImportSettings,
): UseQueryResult<ImportPlan> {
  const { log } = useAccount();
  // The file is too large to be part of the key, and its plan too large to compare or to cache.
  const fileKey = useId();
  return useQuery({
    queryKey: ['importPlan', fileKey, settings],
    queryFn: ({ signal }) => planImport(log, file, settings, { signal }),
    meta: { dependsOn: entityNameSchema.options },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
    staleTime: Infinity,
    networkMode: 'always',
    retry: false,
  });
}
