// Keywords alone misread "I skipped my run" or "I want to weigh 75 kg". So a reader answers only
// when it can account for every word, and any other request is reported as not understood.
import { EXERCISE_PATTERN } from './exerciseNames';
import { DAY_PATTERN, SESSION_TYPE_KEYWORDS } from './keywords';

/** Words that change the meaning of no request. */
const FILLER_WORDS = new Set(
  `a an the some my me i i'm i've we let's you your it it's this that s is are be of on in at to for
  with and so just please thanks ok okay hey hi coach now about around really bit little good great
  nice solid`.split(/\s+/),
);

const SIGNIFICANT_PATTERNS = [
  /\d|n't\b|\b(no|not|never|without|instead|but|then|also|ago|weeks?|weekends?|months?|ate|drank|had (an?|some)|make|move)\b/,
  DAY_PATTERN,
  EXERCISE_PATTERN,
  ...Object.values(SESSION_TYPE_KEYWORDS),
];

/** A clause such as "felt strong" has nothing that a tool could use or contradict. */
function isRemark(clause: string): boolean {
  return SIGNIFICANT_PATTERNS.every((pattern) => clause.search(pattern) === -1);
}

/** A pattern without the `g` flag accounts for one match, so a second value stays unknown. */
export function hasOnlyKnownWords(text: string, knownPatterns: (RegExp | string)[]): boolean {
  const clauses = text.split(/[,.;!?] | (?=because )/);
  const significantText = clauses.filter((clause) => !isRemark(clause)).join(', ') || text;
  const remainder = knownPatterns.reduce<string>(
    (rest, pattern) => rest.replace(pattern, ' '),
    significantText,
  );
  const words = remainder.match(/[a-z\d]+(?:'[a-z]+)?/g) ?? [];
  return words.every((word) => FILLER_WORDS.has(word));
}

export function allowRepeats(patterns: RegExp[]): RegExp[] {
  return patterns.map((pattern) => new RegExp(pattern, 'g'));
}
