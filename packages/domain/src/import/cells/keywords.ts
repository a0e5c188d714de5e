import type { Meal } from '../../nutrition';
import type { SetKind, WorkoutType } from '../../workouts';

/** The patterns apply to the result of `normalizeLabel`. The first match wins. */
type KeywordTable<Value> = [value: Value, pattern: RegExp][];

const WORKOUT_TYPE_KEYWORDS: KeywordTable<WorkoutType> = [
  // These contain a word for running or riding, but must not set running or riding records.
  ['other', /\be (mountain )?bik|\be ?(mountain)?bik|elektr|electri|elettri|motor|horse|\bhand/],
  ['other', /\bski|skid|langlauf|eislauf|schuh|walk|marche|caminar|gehen/],
  [
    'run',
    /\b(trail|virtual)?run|jog(g|\b)|treadmill|lauf|course|tapis|carrera|correr|corrida|^corsa/,
  ],
  ['run', /^trail$|hardlo|loopband|lopning|lopband|loping|lob\b|lobeband|tredemolle|cinta|esteira/],
  ['run', /juoksu|bieg|\bbeh\b|kosu|бег|ラン(ニング)?$|跑/],
  ['ride', /ride\b|cycl|bik(e|ing)|spinning|\b(mtb|vtt|btt)\b|radfahr|rennrad|velo|cicl|bici/],
  ['ride', /pedal|fiets|wielren|cyk(el|ling)|syk(kel|ling)|pyorail|rowerze|kolarstwo|вело/],
  ['ride', /ライト|サイク|骑行|騎行|自行車/],
  ['yoga', /yoga|ioga|\bjoo?ga|иога|ヨカ|瑜伽/],
  [
    'strength',
    /strength|resistance|weight|lifting|\bgym\b|kraft|muscula|fuerza|pesas|forza|forca|styrke/,
  ],
  ['strength', /gewichtstraining|kracht|voima|silow|силов|筋力|力量/],
  ['hold', /plank|\bholds?\b/],
];

const MEAL_KEYWORDS: KeywordTable<Meal> = [
  ['snack', /snack|collation|gouter|merienda|aperitivo|lanche|spuntin|tussendoor|mellanmal/],
  [
    'breakfast',
    /breakfast|fruhstuck|petit dejeuner|desayuno|cafe da manha|colazione|ontbijt|frukost/,
  ],
  ['lunch', /lunch|brunch|mittag|dejeuner|almuerzo|comida|almoco|pranzo/],
  ['dinner', /dinner|supper|abend|diner|cena|jantar|avondeten|middag/],
];

const SET_KIND_KEYWORDS: KeywordTable<SetKind> = [
  ['normal', /^(\d|set \d|normal|work|regular|standard|$)/],
  ['warmUp', /^(w\d*$|warm|aufwarm|echauff|calent|aquec|riscald)/],
  ['drop', /^(d\d*$|drop)/],
  ['failure', /^(f\d*$|fail)/],
];

const SWIM_LABEL = /swim|schwimm|zwem|\bnata[ct]|nuoto|simning|svom/;
const TOTAL_LABEL = /^((daily|day|weekly|week|grand|sub) ?)?totals?$/;
const REST_DAY_LABEL = /^(rest|off|rest day|day off)$/;

function findKeyword<Value>(table: KeywordTable<Value>, label: string): Value | undefined {
  return table.find(([, pattern]) => pattern.test(label))?.[0];
}

export function findWorkoutType(label: string): WorkoutType | undefined {
  return findKeyword(WORKOUT_TYPE_KEYWORDS, label);
}

export function findMeal(label: string): Meal | undefined {
  return findKeyword(MEAL_KEYWORDS, label);
}

export function findSetKind(label: string): SetKind | undefined {
  return findKeyword(SET_KIND_KEYWORDS, label);
}

export function isSwimLabel(label: string): boolean {
  return SWIM_LABEL.test(label);
}

export function isTotalLabel(label: string): boolean {
  return TOTAL_LABEL.test(label);
}

export function isRestDayLabel(label: string): boolean {
  return REST_DAY_LABEL.test(label);
}
