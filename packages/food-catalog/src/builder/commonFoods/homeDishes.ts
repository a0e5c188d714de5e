import type { CommonFood } from '../commonFood';

export const HOME_DISHES: CommonFood[] = [
  {
    name: 'Fish and chips',
    aliases: ['fish n chips', 'cod and chips', 'fish supper'],
    ingredientsG: { 'Fried fish': 180, 'French fries': 170 },
    portionsG: { '1 plate': 350 },
  },
  {
    name: 'Full English breakfast',
    aliases: ['full english', 'english breakfast', 'fry up', 'cooked breakfast', 'full irish'],
    ingredientsG: {
      'Fried egg': 92,
      'Back bacon': 50,
      Sausage: 96,
      'Baked beans': 120,
      Toast: 27,
      Tomato: 60,
    },
    portionsG: { '1 plate': 445 },
  },
  {
    name: 'Eggs Benedict',
    aliases: ['eggs royale', 'eggs florentine'],
    ingredientsG: { 'English muffin': 57, 'Poached egg': 100, 'Back bacon': 50, Hollandaise: 50 },
    portionsG: { '1 plate': 257 },
  },
  {
    name: 'Shakshuka',
    ingredientsG: { Egg: 100, 'Canned tomatoes': 180, 'Bell pepper': 50, 'Olive oil': 10 },
    portionsG: { '1 serving': 340 },
  },
  {
    name: 'Biscuits and gravy',
    ingredientsG: { 'Buttermilk biscuit': 110, 'White sauce': 110, Sausage: 30 },
    portionsG: { '1 plate': 250 },
  },
  {
    name: 'Roast dinner',
    aliases: ['sunday roast', 'thanksgiving dinner', 'christmas dinner'],
    ingredientsG: {
      'Roast chicken': 140,
      'Roast potatoes': 170,
      'Mixed vegetables': 130,
      'Yorkshire pudding': 35,
      Gravy: 70,
    },
    portionsG: { '1 plate': 545 },
  },
  {
    name: "Shepherd's pie",
    aliases: ['cottage pie'],
    ingredientsG: { 'Mashed potatoes': 190, 'Ground beef': 100, 'Mixed vegetables': 50, Gravy: 50 },
    portionsG: { '1 serving': 390, '1 cup': 240 },
  },
  {
    name: 'Fish pie',
    ingredientsG: { 'Mashed potatoes': 180, Cod: 100, 'White sauce': 90 },
    portionsG: { '1 serving': 370 },
  },
  {
    name: 'Chicken pot pie',
    aliases: ['chicken pie', 'pot pie', 'chicken and mushroom pie', 'chicken and leek pie'],
    usdaId: '22906',
    portionsG: { '1 pie': 250, '1 slice': 200 },
  },
  {
    name: 'Meat pie',
    aliases: [
      'pie',
      'steak pie',
      'beef pie',
      'steak and kidney pie',
      'steak and ale pie',
      'pork pie',
    ],
    usdaId: '22529',
    portionsG: { '1 pie': 230, '1 slice': 150 },
  },
  {
    name: 'Pasty',
    aliases: ['cornish pasty', 'steak bake', 'hot pocket', 'borek'],
    ingredientsG: { 'Pie crust': 75, Beef: 45, Potato: 55, Onion: 20 },
    portionsG: { '1 piece': 195 },
    hasFlavors: true,
  },
  {
    name: 'Sausage roll',
    aliases: ['pigs in blankets'],
    ingredientsG: { 'Puff pastry': 42, Sausage: 50 },
    portionsG: { '1 piece': 92 },
  },
  {
    name: 'Quiche',
    aliases: ['quiche lorraine'],
    ingredientsG: { 'Pie crust': 35, Egg: 45, Cream: 35, 'Cheddar cheese': 18, Bacon: 8 },
    portionsG: { '1 slice': 141, '1 whole': 850 },
  },
  {
    name: 'Toad in the hole',
    ingredientsG: { Sausage: 96, 'Yorkshire pudding': 120 },
    portionsG: { '1 serving': 216 },
  },
];
