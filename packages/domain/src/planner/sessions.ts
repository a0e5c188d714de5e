import { groupBy, range, sortBy, uniq } from 'es-toolkit';

import type { EnduranceFocus, Session, SessionRequest, StrengthFocus } from './planRequest';

const MAX_FULL_BODY_COUNT = 2;
const MIN_COUNT_WITH_INTERVALS = 4;
const UPPER_LOWER_SPLIT: StrengthFocus[] = ['upperBody', 'lowerBody'];
const THREE_DAY_SPLIT: StrengthFocus[] = ['push', 'lowerBody', 'pull'];

function selectStrengthFocus(index: number, sessionCount: number): StrengthFocus {
  if (sessionCount <= MAX_FULL_BODY_COUNT) return 'fullBody';
  const split = sessionCount % THREE_DAY_SPLIT.length === 0 ? THREE_DAY_SPLIT : UPPER_LOWER_SPLIT;
  return split[index % split.length] ?? 'fullBody';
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
  hasHistory: boolean,
): Session['focus'] {
  if (type === 'strength') return selectStrengthFocus(index, sessionCount);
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
export function listSessions(requests: SessionRequest[], trainedTypes: string[]): Session[] {
  const groups = Object.values(groupBy(requests.flatMap(expandRequest), ({ type }) => type));
  const entries = groups.flatMap((sessions) =>
    sessions.map((session, index) => {
      const hasHistory = trainedTypes.includes(session.type);
      const focus = session.focus ?? selectFocus(session.type, index, sessions.length, hasHistory);
      return { session: { ...session, focus }, position: (index + 0.5) / sessions.length };
    }),
  );
  return sortBy(entries, ['position']).map(({ session }) => session);
}
