import { groupBy, range, sortBy, sumBy, uniq } from 'es-toolkit';

import type { EnduranceFocus, Session, SessionRequest, StrengthFocus } from './planRequest';

const MAX_FULL_BODY_COUNT = 2;
const MIN_COUNT_WITH_INTERVALS = 4;

/** The focuses that the strength sessions of a week take in turn. */
type Split = StrengthFocus[];

const UPPER_LOWER_SPLITS: Split[] = [
  ['upperBody', 'lowerBody'],
  ['lowerBody', 'upperBody'],
];
const THREE_DAY_SPLITS: Split[] = [
  ['push', 'lowerBody', 'pull'],
  ['push', 'pull', 'lowerBody'],
  ['lowerBody', 'push', 'pull'],
];

/** Returns the splits that suit the number of strength sessions, in order of preference. */
export function listSplits(requests: SessionRequest[]): Split[] {
  const sessionCount = sumBy(requests, ({ type, count }) => (type === 'strength' ? count : 0));
  if (sessionCount <= MAX_FULL_BODY_COUNT) return [['fullBody'], ...UPPER_LOWER_SPLITS];
  const threeDaySplits = THREE_DAY_SPLITS.filter((split) => sessionCount % split.length === 0);
  return [...threeDaySplits, ...UPPER_LOWER_SPLITS];
}

/** A week has at most two fast sessions, with an easy one between them, and ends with the long one. */
function selectEnduranceFocus(index: number, sessionCount: number): EnduranceFocus {
  if (sessionCount === 1) return 'easy';
  if (index === sessionCount - 1) return 'long';
  if (index === 0) return 'tempo';
  return index === 2 && sessionCount >= MIN_COUNT_WITH_INTERVALS ? 'intervals' : 'easy';
}

function selectFocus(
  type: Session['type'],
  index: number,
  sessionCount: number,
  { hasHistory, split }: { hasHistory: boolean; split: Split },
): Session['focus'] {
  if (type === 'strength') return split[index % split.length] ?? null;
  if (type === 'yoga') return index % 2 === 0 ? null : 'easy';
  return hasHistory ? selectEnduranceFocus(index, sessionCount) : 'easy';
}

function expandRequest({ count, weekdays, ...session }: SessionRequest): Session[] {
  return range(count).map((index) => ({ ...session, weekday: uniq(weekdays)[index] ?? null }));
}

/**
 * Returns one session per workout, with the types interleaved and each open focus filled in. Fast
 * sessions are chosen only for the `trainedTypes`.
 */
export function listSessions(
  requests: SessionRequest[],
  trainedTypes: string[],
  split: Split,
): Session[] {
  const groups = Object.values(groupBy(requests.flatMap(expandRequest), ({ type }) => type));
  const entries = groups.flatMap((sessions) =>
    sessions.map((session, index) => {
      const hasHistory = trainedTypes.includes(session.type);
      const focus =
        session.focus ?? selectFocus(session.type, index, sessions.length, { hasHistory, split });
      return { session: { ...session, focus }, position: (index + 0.5) / sessions.length };
    }),
  );
  return sortBy(entries, ['position']).map(({ session }) => session);
}
