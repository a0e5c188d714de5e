import type { CommonFood } from '../commonFood';

export const PIZZAS: CommonFood[] = [
  {
    name: 'Cheese pizza',
    aliases: [
      'pizza',
      'margherita',
      'margherita pizza',
      'pizza margherita',
      'margarita pizza',
      'four cheese pizza',
    ],
    usdaId: '21299',
    portionsG: { '2 slices': 214, '1 piece': 107, '1 pizza': 600 },
    isStaple: true,
  },
  {
    name: 'Pepperoni pizza',
    aliases: ['salami pizza'],
    usdaId: '21302',
    portionsG: { '2 slices': 222, '1 piece': 111, '1 pizza': 620 },
  },
  {
    name: 'Sausage pizza',
    aliases: ['meat pizza', 'meat lovers pizza', 'meat feast pizza'],
    usdaId: '21484',
    portionsG: { '2 slices': 232, '1 piece': 116, '1 pizza': 650 },
  },
  {
    name: 'Supreme pizza',
    usdaId: '21304',
    portionsG: { '2 slices': 272, '1 piece': 136, '1 pizza': 720 },
  },
  {
    name: 'Thin crust pizza',
    aliases: ['flatbread pizza', 'neapolitan pizza'],
    usdaId: '21301',
    portionsG: { '2 slices': 152, '1 piece': 76, '1 pizza': 360 },
  },
  {
    name: 'Deep dish pizza',
    aliases: ['deep pan pizza', 'stuffed crust pizza'],
    usdaId: '21300',
    portionsG: { '2 slices': 260, '1 piece': 130, '1 pizza': 800 },
  },
  {
    name: 'Frozen pizza',
    usdaId: '21224',
    portionsG: { '2 slices': 160, '1 piece': 80, '1 pizza': 400 },
  },
  {
    name: 'Vegetable pizza',
    aliases: ['veggie pizza', 'vegetarian pizza', 'mushroom pizza'],
    ingredientsG: { 'Cheese pizza': 107, 'Bell pepper': 10, Mushrooms: 10 },
    portionsG: { '2 slices': 254, '1 piece': 127, '1 pizza': 680 },
  },
  {
    name: 'Hawaiian pizza',
    aliases: ['ham and pineapple pizza'],
    ingredientsG: { 'Cheese pizza': 107, Ham: 10, Pineapple: 10 },
    portionsG: { '2 slices': 254, '1 piece': 127, '1 pizza': 680 },
  },
  {
    name: 'Chicken pizza',
    aliases: ['bbq chicken pizza'],
    ingredientsG: { 'Cheese pizza': 105, Chicken: 15, 'Barbecue sauce': 5 },
    portionsG: { '2 slices': 250, '1 piece': 125, '1 pizza': 680 },
  },
  { name: 'Calzone', aliases: ['stromboli'], usdaId: '21302', portionsG: { '1 calzone': 320 } },
];
