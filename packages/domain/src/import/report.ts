const MAX_LISTED_PROBLEM_COUNT = 1000;

export interface RowProblem {
  lineNumber: number;
  /** A sentence in the user's words. */
  cause: string;
  /** `false` when the row is imported without the value that `cause` names. */
  isRowSkipped: boolean;
}

export interface ImportReport {
  /** The first `MAX_LISTED_PROBLEM_COUNT` problems, in line order. */
  problems: RowProblem[];
  unreadableRowCount: number;
  /** Rows that are imported without one of their values. */
  incompleteRowCount: number;
  /** Readable rows that hold no entry, such as rest timers. */
  ignoredRows: { reason: string; rowCount: number }[];
}

export function createEmptyReport(): ImportReport {
  return { problems: [], unreadableRowCount: 0, incompleteRowCount: 0, ignoredRows: [] };
}

export function addProblem(report: ImportReport, problem: RowProblem): void {
  if (problem.isRowSkipped) report.unreadableRowCount += 1;
  else report.incompleteRowCount += 1;
  if (report.problems.length < MAX_LISTED_PROBLEM_COUNT) report.problems.push(problem);
}

export function addIgnoredRows(report: ImportReport, reason: string, rowCount: number): void {
  if (rowCount === 0) return;
  const group = report.ignoredRows.find((candidate) => candidate.reason === reason);
  if (group) group.rowCount += rowCount;
  else report.ignoredRows.push({ reason, rowCount });
}
