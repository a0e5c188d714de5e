import type { CommonFood } from '../commonFood';

export const ROLLS_AND_TOASTS: CommonFood[] = [
  {
    name: 'Breakfast sandwich',
    aliases: ['egg mcmuffin', 'mcmuffin', 'egg muffin', 'breakfast muffin'],
    ingredientsG: { 'English muffin': 57, Egg: 50, 'Back bacon': 20, 'American cheese': 16 },
    portionsG: { '1 sandwich': 143 },
  },
  {
    name: 'Sausage and egg muffin',
    aliases: ['sausage mcmuffin', 'sausage and egg mcmuffin', 'sausage egg mcmuffin'],
    usdaId: '21359',
    portionsG: { '1 muffin': 165 },
  },
  {
    name: 'Panini',
    ingredientsG: { Ciabatta: 100, Ham: 50, Mozzarella: 45, 'Olive oil': 5 },
    portionsG: { '1 panini': 200 },
    baseName: 'Ciabatta',
  },
  {
    name: 'Sub',
    aliases: ['hoagie', 'sub sandwich', 'italian sub', 'subway', 'subway sandwich', 'italian bmt'],
    ingredientsG: { 'Sub roll': 80, Ham: 35, Salami: 25, Provolone: 14, Lettuce: 20, Tomato: 25 },
    portionsG: { '1 sub': 199 },
    baseName: 'Sub roll',
  },
  {
    name: 'Meatball sub',
    aliases: ['meatball marinara', 'meatball marinara sub'],
    usdaId: '21158',
    portionsG: { '1 sub': 220 },
  },
  {
    name: 'Cheesesteak',
    aliases: ['philly cheesesteak', 'philly cheese steak', 'cheese steak'],
    ingredientsG: { 'Sub roll': 90, Steak: 120, Provolone: 40, 'Fried onions': 30 },
    portionsG: { '1 sandwich': 280 },
  },
  {
    name: 'Bánh mì',
    ingredientsG: { Baguette: 100, Pork: 75, Carrot: 25, Cucumber: 20, Mayonnaise: 12 },
    portionsG: { '1 sandwich': 232 },
  },
  {
    name: 'Lobster roll',
    ingredientsG: { 'Burger bun': 52, Lobster: 110, Mayonnaise: 22, Butter: 6 },
    portionsG: { '1 roll': 190 },
  },
  {
    name: 'Avocado toast',
    aliases: ['avo toast'],
    ingredientsG: { 'Sourdough bread': 50, Avocado: 70 },
    portionsG: { '1 slice': 120 },
  },
  {
    name: 'Beans on toast',
    aliases: ['baked beans on toast'],
    ingredientsG: { Toast: 54, 'Baked beans': 200, Butter: 7 },
    portionsG: { '1 plate': 261 },
  },
  {
    name: 'Cheese on toast',
    aliases: ['welsh rarebit'],
    ingredientsG: { Toast: 54, 'Cheddar cheese': 56 },
    portionsG: { '2 slices': 110 },
  },
  {
    name: 'Bruschetta',
    ingredientsG: { Baguette: 50, Tomato: 60, 'Olive oil': 8 },
    portionsG: { '2 pieces': 118 },
  },
];
