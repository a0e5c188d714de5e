import type { HeadersByField } from './matchHeaders';

export const DATE_HEADERS = 'Date|Datum|Fecha|Data|Dato|Päivämäärä|Tarih|Дата|日付|日期|날짜';
export const WEIGHT_HEADERS = 'Weight|Gewicht|Poids|Peso|Vikt|Vægt|Vekt|Paino|Waga|Вес|体重|重量';

/** Headers that people write in their own spreadsheets. Those of the presets are tried as well. */
export const COMMON_HEADERS: HeadersByField = {
  date: `${DATE_HEADERS}|Date time|Timestamp|Workout date|Start date|Started at|Start|Day`,
  time: 'Time of day|Start time|Time|Uhrzeit|Heure|Hora',
  endTime: 'End time|End date|Ended at|End',
  title: 'Workout name|Workout|Title|Routine|Session|Name',
  activityType: 'Activity type|Workout type|Sport|Activity|Type|Exercise',
  duration: 'Duration|Total time|Exercise minutes|Minutes|Mins|Min|Hours|Seconds',
  distance: 'Distance|Total distance|Dist|km|Kilometers|Kilometres|Miles|mi|Meters|Metres',
  distanceUnit: 'Distance unit',
  energy:
    'Calories|kcal|Energy kcal|Energy|Cals|Cal|Calories burned|Exercise calories|Energie|Kilojoules|kJ',
  workoutNotes: 'Workout notes|Notes|Note|Comments|Comment|Description',
  exercise: 'Exercise|Lift|Movement|Übung|Exercice|Ejercicio|Exercício|Esercizio',
  setOrder: 'Set|Set number',
  setCount: 'Sets|Sätze|Séries',
  setDuration: 'Set time|Seconds|Sec',
  isWarmUp: 'Warm-up',
  weight: `${WEIGHT_HEADERS}|Body weight|Body mass|Scale weight|Load|kg|kgs|lb|lbs|Pounds`,
  weightUnit: 'Weight unit|Unit|Units',
  reps: 'Reps|Reps per set|Repetitions|Rep|Wiederholungen|Repeticiones|Repetições|Wdh|Sets x reps',
  setNotes: 'Set notes|Notes|Note|Comments|Comment',
  meal: 'Meal|Meal type',
  foodName: 'Food|Food name|Food item|Item|Description|Name',
  amount: 'Amount|Quantity|Serving|Portion',
  unit: 'Unit|Units|Weight unit',
  protein: 'Protein|Proteins',
  carbs: 'Carbs|Carbohydrate|Carb|Total carbs',
  fat: 'Fat|Fats|Total fat',
  bodyFat: 'Body fat|Body fat%|Body fat percentage|Body fat pct|Fat %|Fat%|BF|BF%|Körperfett',
  waist: 'Waist|Waist circumference|Taillenumfang|Tour de taille|Cintura',
  bedtime: 'Bedtime|Sleep start|Went to bed|Start',
  wakeTime: 'Wake time|Wake-up time|Wake up|Woke up|Wake|Sleep end|End',
  asleep: 'Time asleep|Asleep|Total sleep|Sleep duration|Hours slept|Sleep|Duration|Hours',
  deepSleep: 'Deep sleep',
  lightSleep: 'Light sleep|Core',
  remSleep: 'REM sleep',
  awake: 'Time awake',
};
