import type { CommonFood } from '../commonFood';

export const YOGURTS: CommonFood[] = [
  {
    name: 'Greek yogurt',
    aliases: ['greek style yogurt', 'light greek yogurt', '2% greek yogurt'],
    usdaId: '01287',
    portionsG: { '1 pot': 170, '1 cup': 245, '1 bowl': 220 },
    hasFlavors: true,
    isStaple: true,
  },
  {
    name: 'Nonfat Greek yogurt',
    aliases: ['0% greek yogurt', 'skyr', 'protein yogurt'],
    usdaId: '01256',
    portionsG: { '1 pot': 170, '1 cup': 245, '1 bowl': 220 },
    hasFlavors: true,
  },
  {
    name: 'Full-fat Greek yogurt',
    aliases: ['whole milk greek yogurt', '5% greek yogurt', 'labneh'],
    usdaId: '01293',
    portionsG: { '1 pot': 170, '1 cup': 245 },
  },
  {
    name: 'Fruit Greek yogurt',
    aliases: [
      'strawberry greek yogurt',
      'blueberry greek yogurt',
      'vanilla greek yogurt',
      'chobani',
    ],
    usdaId: '01284',
    portionsG: { '1 pot': 150, '1 cup': 245 },
  },
  {
    name: 'Yogurt',
    aliases: ['plain yogurt', 'natural yogurt', 'curd', 'dahi', 'coconut yogurt', 'soy yogurt'],
    usdaId: '01116',
    portionsG: { '1 pot': 150, '1 cup': 245, '1 bowl': 220 },
    isStaple: true,
  },
  {
    name: 'Low-fat yogurt',
    aliases: ['light yogurt'],
    usdaId: '01117',
    portionsG: { '1 pot': 150, '1 cup': 245 },
  },
  {
    name: 'Nonfat yogurt',
    aliases: ['0% yogurt'],
    usdaId: '01118',
    portionsG: { '1 pot': 150, '1 cup': 245 },
  },
  {
    name: 'Fruit yogurt',
    aliases: [
      'strawberry yogurt',
      'raspberry yogurt',
      'peach yogurt',
      'blueberry yogurt',
      'cherry yogurt',
      'activia',
      'yoplait',
      'muller corner',
      'fromage frais',
    ],
    usdaId: '01121',
    portionsG: { '1 pot': 150, '1 cup': 245 },
  },
  { name: 'Vanilla yogurt', usdaId: '01119', portionsG: { '1 pot': 150, '1 cup': 245 } },
  {
    name: 'Yogurt parfait',
    aliases: ['parfait'],
    ingredientsG: { 'Vanilla yogurt': 160, 'Mixed berries': 50, Granola: 25 },
    portionsG: { '1 pot': 235 },
  },
  {
    name: 'Acai bowl',
    aliases: ['smoothie bowl', 'acai'],
    ingredientsG: { 'Mixed berries': 150, Banana: 118, 'Apple juice': 80, Granola: 40, Honey: 10 },
    portionsG: { '1 bowl': 398 },
  },
];
