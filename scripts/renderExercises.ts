// Usage: npm run render:exercises -- [id or group ...] [--sheet | --stills | --loop | --joints] [--light]
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import {
  ANIMATIONS,
  createPalette,
  createScene,
  DEFINITIONS_BY_GROUP,
  type ExerciseAnimation,
} from '@workout-meal-log/exercise-animation';
import { describeJoints, findViolations } from '@workout-meal-log/exercise-animation/validation';
import { COLORS_BY_SCHEME } from '@workout-meal-log/mobile/src/theme/colors';
import { chunk } from 'es-toolkit';

import {
  listExerciseCells,
  listLoopCells,
  listSheetCells,
  listStillCells,
  type ScenePair,
} from './exerciseRendering/cells';
import { type Cell, renderGrid } from './exerciseRendering/renderGrid';

const OUTPUT_DIRECTORY = 'screenshots/exercises';
const EXERCISES_PER_SHEET = 12;
const LOOP_CELL_COUNT = 18;
const EXERCISE_LAYOUT = { columnCount: 3, cellSizePx: 400 };
const SHEET_LAYOUT = { columnCount: 6, cellSizePx: 260 };
const STILLS_LAYOUT = { columnCount: 12, cellSizePx: 128 };

const { values: flags, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    sheet: { type: 'boolean' },
    stills: { type: 'boolean' },
    loop: { type: 'boolean' },
    joints: { type: 'boolean' },
    light: { type: 'boolean' },
  },
});
const scheme = flags.light ? 'light' : 'dark';
const colors = COLORS_BY_SCHEME[scheme];
const palette = createPalette(colors, scheme);

function selectAnimations(name: string): ExerciseAnimation[] {
  const group = DEFINITIONS_BY_GROUP[name] ?? {};
  const animations = ANIMATIONS.filter(
    ({ exerciseId }) => exerciseId === name || exerciseId in group,
  );
  if (animations.length === 0) throw new Error(`${name} is neither an animation id nor a group`);
  return animations;
}

function writeImage(name: string, cells: Cell[], layout: typeof SHEET_LAYOUT): void {
  const filePath = `${OUTPUT_DIRECTORY}/${name}.png`;
  writeFileSync(filePath, renderGrid(cells, { ...layout, colors }));
  console.log(filePath);
}

function printViolations(scenes: ScenePair): void {
  for (const figure of ['male', 'female'] as const) {
    const scene = scenes[figure];
    for (const violation of findViolations(scene)) {
      console.warn(`${scene.animation.exerciseId} (${figure}): ${violation}`);
    }
  }
}

function outputExercise(scenes: ScenePair): void {
  const { exerciseId, motion } = scenes.male.animation;
  if (flags.joints) {
    console.log(`${exerciseId} start: ${describeJoints(scenes.male, 0)}`);
    console.log(`${exerciseId} end: ${describeJoints(scenes.male, motion.peakPhase)}`);
  } else if (flags.loop) {
    writeImage(`${exerciseId}-loop`, listLoopCells(scenes, LOOP_CELL_COUNT), SHEET_LAYOUT);
  } else {
    writeImage(exerciseId, listExerciseCells(scenes), EXERCISE_LAYOUT);
  }
}

const animations = names.length === 0 ? ANIMATIONS : names.flatMap(selectAnimations);
const scenePairs = animations.map((animation) => ({
  male: createScene(animation, 'male', palette),
  female: createScene(animation, 'female', palette),
}));

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
scenePairs.forEach(printViolations);
if (flags.sheet) {
  chunk(scenePairs, EXERCISES_PER_SHEET).forEach((sheetScenes, index) => {
    writeImage(`sheet-${index + 1}`, sheetScenes.flatMap(listSheetCells), SHEET_LAYOUT);
  });
} else if (flags.stills) {
  writeImage('stills', scenePairs.flatMap(listStillCells), STILLS_LAYOUT);
} else {
  scenePairs.forEach(outputExercise);
}
