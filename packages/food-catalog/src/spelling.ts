import { minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function isTransposition(term: string, candidate: string): boolean {
  const index = Array.from(term).findIndex((letter, offset) => letter !== candidate[offset]);
  const swappedLetters = term.charAt(index + 1) + term.charAt(index);
  return candidate === term.slice(0, index) + swappedLetters + term.slice(index + 2);
}

/** Levenshtein distance, except that swapping two adjacent letters is one edit. */
function countEdits(term: string, candidate: string): number {
  const editCount = distance(term, candidate);
  return editCount === 2 && isTransposition(term, candidate) ? 1 : editCount;
}

/** Returns the candidate that `term` is a small typo of. The earliest candidate wins a tie. */
export function findClosestTerm(term: string, candidates: string[]): string | undefined {
  if (term.length < MIN_LENGTH_FOR_ONE_EDIT) return undefined;
  const maxEditCount = term.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const closeCandidates = candidates
    .filter((candidate) => Math.abs(candidate.length - term.length) <= maxEditCount)
    .filter((candidate) => countEdits(term, candidate) <= maxEditCount);
  return minBy(closeCandidates, (candidate) => countEdits(term, candidate));
}
