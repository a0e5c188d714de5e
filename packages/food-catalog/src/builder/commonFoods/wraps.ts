import type { CommonFood } from '../commonFood';

export const WRAPS: CommonFood[] = [
  {
    name: 'Wrap',
    ingredientsG: { 'Flour tortilla': 65, 'Chicken breast': 80, Lettuce: 20, Mayonnaise: 14 },
    portionsG: { '1 wrap': 179 },
    baseName: 'Flour tortilla',
  },
  {
    name: 'Chicken wrap',
    ingredientsG: {
      'Flour tortilla': 65,
      'Chicken breast': 90,
      Lettuce: 20,
      Tomato: 25,
      Mayonnaise: 14,
    },
    portionsG: { '1 wrap': 214 },
  },
  {
    name: 'Chicken Caesar wrap',
    aliases: ['caesar wrap'],
    ingredientsG: {
      'Flour tortilla': 70,
      'Chicken breast': 90,
      'Romaine lettuce': 40,
      'Caesar dressing': 25,
      Parmesan: 8,
    },
    portionsG: { '1 wrap': 233 },
  },
  {
    name: 'Falafel wrap',
    aliases: ['falafel pita', 'falafel sandwich'],
    ingredientsG: { 'Flour tortilla': 70, Falafel: 80, Hummus: 30, Lettuce: 20, Tomato: 30 },
    portionsG: { '1 wrap': 230 },
  },
  {
    name: 'Veggie wrap',
    aliases: ['vegetable wrap'],
    ingredientsG: { 'Flour tortilla': 65, 'Roasted vegetables': 100, Hummus: 45 },
    portionsG: { '1 wrap': 210 },
  },
  {
    name: 'Shawarma',
    aliases: ['shawarma wrap', 'souvlaki wrap'],
    ingredientsG: {
      'Pita bread': 85,
      'Skinless chicken thigh': 130,
      Tomato: 30,
      Lettuce: 20,
      Mayonnaise: 18,
    },
    portionsG: { '1 wrap': 283 },
  },
  {
    name: 'Doner kebab',
    aliases: ['doner', 'kebab', 'donner kebab', 'gyro', 'kebab wrap'],
    ingredientsG: {
      'Pita bread': 90,
      'Ground lamb': 140,
      Lettuce: 25,
      Tomato: 30,
      Onion: 15,
      Tzatziki: 35,
    },
    portionsG: { '1 kebab': 335 },
  },
];
