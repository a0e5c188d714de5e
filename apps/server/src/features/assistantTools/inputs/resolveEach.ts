import { ToolInputError } from '../../logTools';

const MAX_PROBLEM_COUNT = 20;

/** Returns the lines of a `ToolInputError`, each starting with `path`. Rethrows any other error. */
function listProblems(error: unknown, path: string): string[] {
  if (!(error instanceof ToolInputError)) throw error;
  return error.message.split('\n').map((problem) => `${path}.${problem}`);
}

/** Adds `path` to the field names in a `ToolInputError` of `resolve`. */
export function resolveAtPath<Result>(path: string, resolve: () => Result): Result {
  try {
    return resolve();
  } catch (error) {
    throw new ToolInputError(listProblems(error, path).join('\n'));
  }
}

/**
 * Maps the items of an array argument. A `ToolInputError` of `resolveItem` must start with the name
 * of a field.
 *
 * @throws ToolInputError with the path and problem of each item, so that one correction suffices.
 */
export function resolveEach<Item, Result>(
  argumentName: string,
  items: Item[],
  resolveItem: (item: Item) => Result,
): Result[] {
  const results: Result[] = [];
  const problems: string[] = [];
  for (const [index, item] of items.entries()) {
    try {
      results.push(resolveItem(item));
    } catch (error) {
      problems.push(...listProblems(error, `${argumentName}.${index}`));
    }
    if (problems.length >= MAX_PROBLEM_COUNT) break;
  }
  if (problems.length === 0) return results;
  throw new ToolInputError(problems.slice(0, MAX_PROBLEM_COUNT).join('\n'));
}
