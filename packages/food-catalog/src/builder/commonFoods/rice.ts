import type { CommonFood } from '../commonFood';

export const RICE: CommonFood[] = [
  {
    name: 'White rice',
    aliases: [
      'rice',
      'basmati',
      'basmati rice',
      'jasmine rice',
      'long grain rice',
      'sushi rice',
      'arborio rice',
      'microwave rice',
    ],
    usdaId: '20045',
    portionsG: { '1 cup': 158, '1 bowl': 220, '1 plate': 280, '1 scoop': 100, '1 pack': 250 },
    isStaple: true,
  },
  {
    name: 'Dry white rice',
    aliases: ['dry rice'],
    usdaId: '20044',
    portionsG: { '1 serving': 75, '1 cup': 185 },
  },
  {
    name: 'Brown rice',
    aliases: ['wholegrain rice', 'whole grain rice', 'red rice', 'black rice'],
    usdaId: '20037',
    portionsG: { '1 cup': 195, '1 bowl': 220, '1 pack': 250 },
    isStaple: true,
  },
  { name: 'Dry brown rice', usdaId: '20036', portionsG: { '1 serving': 75, '1 cup': 185 } },
  { name: 'Wild rice', usdaId: '20089', portionsG: { '1 cup': 164 } },
  {
    name: 'Sticky rice',
    aliases: ['glutinous rice'],
    usdaId: '20055',
    portionsG: { '1 cup': 174 },
  },
  {
    name: 'Rice pilaf',
    aliases: [
      'pilaf',
      'pilau',
      'pilau rice',
      'pulao',
      'yellow rice',
      'saffron rice',
      'jeera rice',
      'cilantro lime rice',
      'lemon rice',
    ],
    ingredientsG: { 'White rice': 170, Butter: 5, Onion: 10 },
    portionsG: { '1 serving': 185, '1 cup': 165 },
  },
  { name: 'Mexican rice', aliases: ['spanish rice'], usdaId: '36417', portionsG: { '1 cup': 150 } },
  {
    name: 'Jollof rice',
    aliases: ['jollof'],
    ingredientsG: { 'White rice': 220, 'Tomato sauce': 50, 'Vegetable oil': 10 },
    portionsG: { '1 plate': 280, '1 cup': 170 },
  },
  {
    name: 'Coconut rice',
    ingredientsG: { 'White rice': 160, 'Canned coconut milk': 30 },
    portionsG: { '1 cup': 190 },
  },
];
