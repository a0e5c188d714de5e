import type { CommonFood } from '../commonFood';

export const REGIONAL_DISHES: CommonFood[] = [
  {
    name: 'Beef Wellington',
    ingredientsG: { 'Filet mignon': 140, 'Puff pastry': 60, Mushrooms: 40 },
    portionsG: { '1 slice': 240 },
  },
  {
    name: 'Coq au vin',
    aliases: ['chicken cacciatore', 'chicken marsala', 'chicken piccata', 'chicken chasseur'],
    ingredientsG: { 'Chicken thigh': 170, Mushrooms: 50, Gravy: 90, 'Olive oil': 8 },
    portionsG: { '1 serving': 318 },
  },
  {
    name: 'Cordon bleu',
    aliases: ['chicken cordon bleu', 'hunters chicken'],
    ingredientsG: { Schnitzel: 160, Ham: 25, 'Swiss cheese': 25 },
    portionsG: { '1 piece': 210 },
  },
  {
    name: 'Cassoulet',
    aliases: ['feijoada'],
    ingredientsG: { 'White beans': 200, Kielbasa: 60, 'Pork shoulder': 50, Broth: 60 },
    portionsG: { '1 bowl': 370 },
  },
  {
    name: 'Cheese fondue',
    aliases: ['fondue', 'raclette'],
    ingredientsG: { Gruyère: 110, 'White wine': 40 },
    portionsG: { '1 serving': 150 },
  },
  {
    name: 'Charcuterie board',
    aliases: ['charcuterie', 'antipasto', 'antipasti', 'ploughmans', 'cheese board', 'cheeseboard'],
    ingredientsG: { Salami: 40, Prosciutto: 25, 'Cheddar cheese': 50, Baguette: 55, Olives: 20 },
    portionsG: { '1 plate': 190 },
  },
  {
    name: 'Mezze',
    aliases: ['meze'],
    ingredientsG: { Hummus: 60, Falafel: 66, 'Pita bread': 60, Tabbouleh: 70, Olives: 20 },
    portionsG: { '1 plate': 276 },
  },
  {
    name: 'Koshari',
    aliases: ['mujadara', 'mujaddara'],
    ingredientsG: { 'White rice': 170, Lentils: 130, 'Fried onions': 40, 'Olive oil': 10 },
    portionsG: { '1 plate': 350 },
  },
  {
    name: 'Lahmacun',
    aliases: ['manakish', 'pide', 'gozleme'],
    ingredientsG: { 'Pita bread': 90, 'Ground lamb': 50, Tomato: 35, 'Olive oil': 5 },
    portionsG: { '1 piece': 180 },
  },
  {
    name: 'Kibbeh',
    ingredientsG: { 'Ground lamb': 75, Bulgur: 65, 'Vegetable oil': 10 },
    portionsG: { '3 pieces': 150 },
  },
  {
    name: 'Peanut stew',
    aliases: ['groundnut stew', 'egusi', 'egusi soup', 'doro wat', 'chicken mole', 'mole'],
    ingredientsG: {
      'Skinless chicken thigh': 120,
      'Peanut butter': 30,
      'Canned tomatoes': 120,
      Onion: 40,
      'Vegetable oil': 10,
    },
    portionsG: { '1 bowl': 320 },
  },
  {
    name: 'Lomo saltado',
    aliases: ['ropa vieja', 'picadillo', 'pepper steak'],
    ingredientsG: { Beef: 140, 'Bell pepper': 50, Onion: 40, Tomato: 50, 'Vegetable oil': 10 },
    portionsG: { '1 serving': 290 },
  },
];
