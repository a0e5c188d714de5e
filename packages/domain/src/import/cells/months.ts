import { orderBy } from 'es-toolkit';

import { normalizeLabel } from './text';

/**
 * How the name of each month starts, in the languages of western and northern Europe, and in
 * Polish, Czech, Romanian, Hungarian, Turkish, Indonesian, Russian and Ukrainian. This is a table
 * because `Intl` knows other names on each platform, and apps abbreviate in their own way.
 */
const MONTH_PREFIXES = [
  'jan ene gen ian sty led tammi oca янв січ',
  'feb fev lut úno helmi şub фев лют',
  'mar mrz mrt maa bře мар бер',
  'apr avr abr ápr kwi dub huhti nis апр кві',
  'may mai maj mag mei kvě touko май мая тра',
  'jun juin giu iun cze čvn červen června kesä haz июн чер',
  'jul juil lug iul lip čvc červenec července heinä tem июл лип',
  'aug aoû ago agt agu sie srp elo авг сер',
  'sep set szep wrz zář syys eyl сен вер',
  'oct okt ott out paź říj loka eki окт жов',
  'nov noi lis marras kas ноя лис',
  'dec dez dic des gru pro joulu ara дек гру',
];

// The longest prefix is tried first: Finnish "marras" is November, not March.
const PREFIXES = orderBy(
  MONTH_PREFIXES.flatMap((prefixes, index) =>
    prefixes.split(' ').map((prefix) => ({ prefix: normalizeLabel(prefix), month: index + 1 })),
  ),
  [({ prefix }) => prefix.length],
  ['desc'],
);

/** Returns the month from 1 to 12. */
export function findMonth(normalizedWord: string): number | undefined {
  return PREFIXES.find(({ prefix }) => normalizedWord.startsWith(prefix))?.month;
}
