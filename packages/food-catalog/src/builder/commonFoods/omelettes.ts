import type { CommonFood } from '../commonFood';

export const OMELETTES: CommonFood[] = [
  { name: 'Omelette', ingredientsG: { Egg: 115, Butter: 6 }, portionsG: { '1 medium': 121 } },
  {
    name: 'Cheese omelette',
    ingredientsG: { Egg: 115, 'Cheddar cheese': 28, Butter: 6 },
    portionsG: { '1 medium': 149 },
  },
  {
    name: 'Omelette, egg white',
    ingredientsG: { 'Egg white': 132, 'Olive oil': 4 },
    portionsG: { '1 medium': 136 },
  },
  {
    name: 'Western omelette',
    aliases: ['denver omelette'],
    ingredientsG: {
      Egg: 115,
      Ham: 30,
      'Bell pepper': 20,
      Onion: 15,
      'Cheddar cheese': 20,
      Butter: 6,
    },
    portionsG: { '1 medium': 206 },
  },
  {
    name: 'Spanish omelette',
    aliases: ['spanish tortilla', 'tortilla espanola'],
    ingredientsG: { Egg: 60, Potato: 70, Onion: 12, 'Olive oil': 8 },
    portionsG: { '1 slice': 150 },
  },
  {
    name: 'Frittata',
    ingredientsG: { Egg: 100, 'Mixed vegetables': 35, 'Cheddar cheese': 12, 'Olive oil': 4 },
    portionsG: { '1 slice': 151 },
  },
];
