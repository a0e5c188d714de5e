import { UNITS as DISPLAY_UNITS } from '@workout-meal-log/domain/units';

export const OUNCES_PER_POUND = 16;
const POUND_G = DISPLAY_UNITS.pound.storedValuePerUnit * 1000;

/** A food's own portion with the unit's `name` takes precedence over every value here. */
export interface FoodUnit {
  name: string;
  aliases?: string[];
  /** The unit is an exact measure, shown with its amount ("150 g"). */
  isMeasure?: boolean;
  /** A measure stated beside a count of containers is the size of one container. */
  isContainer?: boolean;
  weightG?: number;
  volumeMl?: number;
  /** The volume when the unit holds a liquid. Of any other food it holds the default portion. */
  liquidMl?: number;
  /** The unit is this multiple of the food's default portion. */
  portionFactor?: number;
  /** The unit counts pieces of the food, as a bare number does. */
  isPiece?: boolean;
}

const PIECE_NAMES = [
  'ball',
  'bar',
  'block',
  'clove',
  'cone',
  'ear',
  'finger',
  'head',
  'link',
  'patty',
  'sheet',
  'skewer',
  'spear',
  'stalk',
  'stick',
  'strip',
  'wedge',
];

export const FOOD_UNITS: FoodUnit[] = [
  { name: 'g', aliases: ['gram', 'gramme', 'gr', 'gm'], isMeasure: true, weightG: 1 },
  { name: 'kg', aliases: ['kilo', 'kilogram'], isMeasure: true, weightG: 1000 },
  { name: 'oz', aliases: ['ounce'], isMeasure: true, weightG: POUND_G / OUNCES_PER_POUND },
  { name: 'lb', aliases: ['pound'], isMeasure: true, weightG: POUND_G },
  { name: 'ml', aliases: ['milliliter', 'millilitre'], isMeasure: true, volumeMl: 1 },
  { name: 'cl', isMeasure: true, volumeMl: 10 },
  { name: 'dl', isMeasure: true, volumeMl: 100 },
  { name: 'l', aliases: ['liter', 'litre'], isMeasure: true, volumeMl: 1000 },
  { name: 'fl oz', aliases: ['floz', 'fluid ounce'], isMeasure: true, volumeMl: 29.57 },
  { name: 'tsp', aliases: ['teaspoon', 'teaspoonful', 'tea spoon'], volumeMl: 5 },
  {
    name: 'tbsp',
    aliases: ['tablespoon', 'table spoon', 'tbs', 'spoon', 'spoonful'],
    volumeMl: 15,
  },
  { name: 'cup', volumeMl: 240 },
  // Between the American pint (473 ml) and the British pint (568 ml).
  { name: 'pint', volumeMl: 520 },
  { name: 'quart', volumeMl: 946 },
  { name: 'shot', volumeMl: 44 },
  { name: 'ladle', volumeMl: 150 },
  { name: 'scoop', volumeMl: 100 },
  { name: 'dollop', volumeMl: 25 },
  { name: 'splash', volumeMl: 15 },
  { name: 'sip', volumeMl: 20 },
  { name: 'drizzle', aliases: ['squeeze', 'squirt', 'smear'], volumeMl: 8 },
  { name: 'sprinkle', aliases: ['sprinkling'], volumeMl: 10 },
  { name: 'pump', volumeMl: 8 },
  { name: 'pinch', weightG: 0.4 },
  { name: 'dash', aliases: ['drop'], weightG: 1, liquidMl: 15 },
  { name: 'handful', weightG: 30 },
  { name: 'bite', aliases: ['mouthful', 'forkful'], weightG: 20 },
  { name: 'knob', weightG: 12 },
  { name: 'pat', weightG: 5 },
  { name: 'cube', aliases: ['lump'], weightG: 12 },
  { name: 'leaf', aliases: ['sprig'], weightG: 2 },
  { name: 'row', weightG: 25 },
  { name: 'glass', isContainer: true, liquidMl: 250 },
  { name: 'mug', isContainer: true, liquidMl: 300 },
  { name: 'can', aliases: ['tin'], isContainer: true, liquidMl: 355 },
  { name: 'bottle', isContainer: true, liquidMl: 500 },
  { name: 'bowl', aliases: ['bowlful', 'katori'], liquidMl: 350 },
  { name: 'pot', aliases: ['tub', 'container', 'carton'], isContainer: true },
  { name: 'pack', aliases: ['packet', 'package', 'sachet', 'pouch', 'punnet'], isContainer: true },
  { name: 'bag', isContainer: true },
  { name: 'box', isContainer: true },
  { name: 'jar', isContainer: true },
  { name: 'serving', aliases: ['portion', 'helping', 'order', 'serve'] },
  { name: 'stack' },
  { name: 'bunch' },
  { name: 'plate', aliases: ['plateful', 'platter'], portionFactor: 1.3 },
  { name: 'rack', portionFactor: 3 },
  { name: 'slice', aliases: ['rasher', 'round'], isPiece: true },
  { name: 'square', isPiece: true },
  { name: 'fillet', aliases: ['filet'], isPiece: true },
  { name: 'piece', aliases: ['pc', 'chunk', 'floret'], isPiece: true },
  ...PIECE_NAMES.map((name) => ({ name, isPiece: true })),
];
