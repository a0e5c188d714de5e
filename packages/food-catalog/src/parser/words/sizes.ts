export interface FoodSize {
  /** A food's own portion of this name is used in place of `factor`. */
  name: string;
  aliases: string[];
  factor: number;
}

export const WHOLE_SIZE: FoodSize = { name: 'whole', aliases: ['entire', 'loaf'], factor: 1 };

export const FOOD_SIZES: FoodSize[] = [
  { name: 'mini', aliases: ['tiny', 'fun size', 'bite size', 'snack size'], factor: 0.4 },
  {
    name: 'bit',
    aliases: ['a little', 'little bit', 'a little bit', 'touch', 'sliver', 'personal'],
    factor: 0.5,
  },
  { name: 'small', aliases: ['little', 'kids', 'junior', 'short'], factor: 0.7 },
  { name: 'thin', aliases: ['scant'], factor: 0.75 },
  { name: 'medium', aliases: ['med', 'average', 'tall'], factor: 1 },
  { name: 'large', aliases: ['big', 'lg', 'generous', 'grande'], factor: 1.35 },
  { name: 'heaped', aliases: ['heaping', 'thick', 'lots', 'lot', 'loads', 'plenty'], factor: 1.5 },
  { name: 'extra large', aliases: ['xl', 'jumbo', 'king size'], factor: 1.5 },
  { name: 'huge', aliases: ['massive', 'giant', 'enormous', 'venti'], factor: 1.7 },
  { name: 'double', aliases: ['footlong', 'foot long'], factor: 2 },
  { name: 'triple', aliases: [], factor: 3 },
  WHOLE_SIZE,
];
