import type { Query, QueryClient } from '@tanstack/react-query';
import type { EntityName } from '@workout-meal-log/domain/changes';

/** What a query reads. `changes` is the change log and sync cursor, which every write touches. */
export type LogDependency = EntityName | 'changes';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOn?: LogDependency[] };
  }
}

export function invalidateLogQueries(queryClient: QueryClient, entities: EntityName[]): void {
  function isOutdated(query: Query): boolean {
    const dependencies = query.meta?.dependsOn ?? [];
    return dependencies.some((name) => name === 'changes' || entities.includes(name));
  }
  // Unused results are removed, so that a screen that opens later never starts from old values.
  queryClient.removeQueries({ predicate: isOutdated, type: 'inactive' });
  void queryClient.invalidateQueries({ predicate: isOutdated });
}
