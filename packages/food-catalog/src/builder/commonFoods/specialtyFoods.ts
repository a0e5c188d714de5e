import type { CommonFood } from '../commonFood';

export const SPECIALTY_FOODS: CommonFood[] = [
  {
    name: 'Creatine',
    aliases: ['creatine monohydrate', 'electrolytes', 'multivitamin', 'vitamins'],
    usdaId: '14411',
    portionsG: { '1 scoop': 5 },
  },
  {
    name: 'Mass gainer',
    aliases: ['weight gainer', 'mass gainer shake'],
    ingredientsG: { 'Protein powder': 55, Cornstarch: 80, Sugar: 15 },
    portionsG: { '1 scoop': 150 },
  },
  {
    name: 'Meal replacement shake',
    aliases: ['huel', 'soylent', 'meal replacement', 'slimfast', 'ensure'],
    ingredientsG: { 'Plant protein powder': 30, Oats: 45, Flaxseed: 12, Water: 413 },
    portionsG: { '1 bottle': 500 },
  },
  {
    name: 'Protein cookie',
    aliases: ['protein brownie'],
    usdaId: '25067',
    portionsG: { '1 piece': 70 },
  },
  {
    name: 'Protein pudding',
    aliases: ['protein mousse'],
    ingredientsG: { 'Nonfat Greek yogurt': 190, 'Cocoa powder': 5, Cornstarch: 5 },
    portionsG: { '1 pot': 200 },
  },
  { name: 'Nutritional yeast', aliases: ['yeast'], usdaId: '18375', portionsG: { '1 tbsp': 5 } },
  {
    name: 'Psyllium husk',
    aliases: ['psyllium', 'bran', 'wheat bran'],
    usdaId: '20077',
    portionsG: { '1 tbsp': 5 },
  },
  {
    name: 'Corn nuts',
    aliases: ['bombay mix', 'chex mix', 'snack mix'],
    usdaId: '19401',
    portionsG: { '1 handful': 28 },
  },
  { name: 'Roasted chickpeas', usdaId: '16056', portionsG: { '1 handful': 28 } },
  { name: 'Wasabi peas', usdaId: '25066', portionsG: { '1 handful': 28 } },
  {
    name: 'Fruit snacks',
    aliases: ['fruit leather', 'fruit roll up'],
    usdaId: '19013',
    portionsG: { '1 pack': 25 },
  },
  {
    name: 'Chocolate-covered nuts',
    aliases: ['chocolate almonds', 'chocolate covered almonds', 'chocolate peanuts'],
    usdaId: '19126',
    portionsG: { '1 handful': 35, '1 piece': 4 },
  },
  {
    name: 'Chocolate raisins',
    aliases: ['yogurt raisins'],
    usdaId: '19127',
    portionsG: { '1 handful': 35 },
  },
  {
    name: 'Cheese bread',
    aliases: ['pao de queijo', 'cheesy bread', 'cheese straw'],
    usdaId: '18972',
    portionsG: { '1 piece': 30 },
  },
  {
    name: "S'more",
    aliases: ['smores'],
    ingredientsG: { 'Graham cracker': 14, Marshmallows: 7, 'Milk chocolate': 14 },
    portionsG: { '1 piece': 35 },
  },
  {
    name: 'Meringue',
    aliases: ['pavlova', 'eton mess'],
    ingredientsG: { Sugar: 30, 'Egg white': 15, 'Heavy cream': 35, Strawberries: 50 },
    portionsG: { '1 serving': 130 },
  },
  { name: 'Sprinkles', usdaId: '19335', portionsG: { '1 tsp': 4 } },
  {
    name: 'Spinach and artichoke dip',
    aliases: ['spinach dip', 'artichoke dip', 'spinach artichoke dip', 'onion dip'],
    ingredientsG: { 'Cream cheese': 25, 'Sour cream': 15, 'Cooked spinach': 20, Parmesan: 5 },
    portionsG: { '1 serving': 65, '1 tbsp': 15 },
  },
];
