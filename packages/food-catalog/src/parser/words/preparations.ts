import type { Ingredient } from '../../foodTraits';

/** Words that select another common food ("dry rice"), or that add to the food ("fried"). */
export interface Preparation {
  /** Synonyms. Each is tried before the food's name, to find a common food. */
  words: string[];
  /** What the preparation adds to a plain food that has no such common food. */
  additions?: Ingredient[];
  /** Without such a common food the nutrients would be far off, so the words are unmatched. */
  requiresVariant?: boolean;
}

export const PREPARATIONS: Preparation[] = [
  { words: ['raw', 'uncooked', 'dry', 'dry weight', 'raw weight'] },
  { words: ['dried', 'dry'] },
  { words: ['cooked', 'boiled', 'steamed', 'hard boiled', 'soft boiled', 'cooked weight'] },
  { words: ['roasted', 'roast'] },
  { words: ['baked'] },
  { words: ['poached'] },
  { words: ['scrambled'] },
  { words: ['mashed', 'smashed'] },
  { words: ['smoked'] },
  { words: ['canned', 'tinned'] },
  { words: ['skinless'] },
  { words: ['lean', 'extra lean'] },
  { words: ['whole wheat', 'wholewheat', 'wholemeal', 'whole grain', 'wholegrain'] },
  { words: ['full fat'] },
  { words: ['low fat', 'lowfat', 'reduced fat', 'half fat', 'light', 'lite'] },
  { words: ['nonfat', 'non fat', 'fat free', 'skim', 'skimmed', 'skinny', 'light'] },
  { words: ['diet', 'zero', 'sugar free', 'zero sugar', 'sugarfree'], requiresVariant: true },
  { words: ['low calorie', 'low cal', 'low carb', 'keto', 'light'], requiresVariant: true },
  { words: ['vegan', 'vegetarian', 'plant based', 'meatless'] },
  {
    words: ['sauteed', 'stir fried', 'pan fried'],
    additions: [{ name: 'Olive oil', share: 0.03 }],
  },
  { words: ['fried'], additions: [{ name: 'Vegetable oil', share: 0.05 }] },
  { words: ['buttered'], additions: [{ name: 'Butter', share: 0.08 }] },
  {
    words: ['breaded', 'battered', 'deep fried', 'crumbed', 'fried'],
    additions: [
      { name: 'Breadcrumbs', share: 0.15 },
      { name: 'Vegetable oil', share: 0.08 },
    ],
  },
];
