import { Skia } from '@shopify/react-native-skia';
import {
  buildFrame,
  createFrameRenderer,
  createPalette,
  createScene,
  type ExerciseAnimation,
  type Figure,
  measureStillBounds,
  type Scene,
} from '@workout-meal-log/exercise-animation';
import { invariant, once } from 'es-toolkit';
import { type LRU, lru } from 'tiny-lru';

import { COLORS_BY_SCHEME } from '../../../theme/colors';
import { type AnimationLoop, createAnimationLoop } from './createAnimationLoop';

/** Enough for a superset of three exercises. */
const MAX_LOOP_COUNT = 3;
/** Enough for the whole catalog in one size. */
const MAX_STILL_COUNT = 200;

/** Everything that determines how an exercise is drawn. */
export interface FigureSpec {
  animation: ExerciseAnimation;
  figure: Figure;
  themeName: keyof typeof COLORS_BY_SCHEME;
}

// An evicted loop is left to the garbage collector, because a mounted canvas may still draw it.
const loops = lru<AnimationLoop>(MAX_LOOP_COUNT);
const stillUris = lru<string>(MAX_STILL_COUNT);
const getRenderer = once(() => createFrameRenderer(Skia));

function getOrCreate<Value>(cache: LRU<Value>, key: string, createValue: () => Value): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

function getLoopKey({ animation, figure, themeName }: FigureSpec): string {
  return `${animation.exerciseId}/${figure}/${themeName}`;
}

function getStillKey(spec: FigureSpec, sizePx: number): string {
  return `${getLoopKey(spec)}/${sizePx}`;
}

function createFigureScene({ animation, figure, themeName }: FigureSpec): Scene {
  return createScene(animation, figure, createPalette(COLORS_BY_SCHEME[themeName], themeName));
}

function renderStill(scene: Scene, sizePx: number): string {
  const surface = Skia.Surface.Make(sizePx, sizePx);
  invariant(surface, `Skia could not allocate a surface with sizePx ${sizePx}`);
  getRenderer().drawFrame(surface.getCanvas(), buildFrame(scene, scene.animation.stillPhase), {
    bounds: measureStillBounds(scene),
    viewport: { x: 0, y: 0, width: sizePx, height: sizePx },
  });
  const image = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  surface.dispose();
  return uri;
}

export function getAnimationLoop(spec: FigureSpec): AnimationLoop {
  return getOrCreate(loops, getLoopKey(spec), () =>
    createAnimationLoop(createFigureScene(spec), Skia, getRenderer()),
  );
}

/** Returns a square PNG as a data URI, and renders it unless it is cached. */
export function getStillUri(spec: FigureSpec, sizePx: number): string {
  return getOrCreate(stillUris, getStillKey(spec, sizePx), () =>
    renderStill(createFigureScene(spec), sizePx),
  );
}

export function findCachedStillUri(spec: FigureSpec, sizePx: number): string | undefined {
  return stillUris.get(getStillKey(spec, sizePx));
}
