import type { Skia, SkPicture, SkRect } from '@shopify/react-native-skia';
import {
  buildFrame,
  type FrameRenderer,
  measureLoopBounds,
  type Scene,
} from '@workout-meal-log/exercise-animation';
import { memoize, range } from 'es-toolkit';

const FRAMES_PER_SECOND = 60;
/** Keeps the heaviest loop under 15 MB. */
const MAX_FRAME_COUNT = 216;
/** Playback starts with every fourth frame, and gets smoother as the others are recorded. */
const FIRST_PASS_STRIDE = 4;
/** In the figure's centimetres. The floor shadow extends beyond the measured bounds. */
const SHADOW_MARGIN = 100;

export interface AnimationLoop {
  /** The rectangle of each picture that contains the figure and its equipment. */
  viewport: SkRect;
  /** Returns the frames of the last completed pass, evenly spaced from phase 0. */
  getFrames: () => SkPicture[];
  getFrameAtPhase: (phase: number) => SkPicture;
  isComplete: () => boolean;
  recordNextFrame: () => void;
}

/** Records each frame of `scene` once. Pictures are vectors, so one loop serves every size. */
export function createAnimationLoop(
  scene: Scene,
  skia: typeof Skia,
  renderer: FrameRenderer,
): AnimationLoop {
  const bounds = measureLoopBounds(scene);
  const viewport = {
    x: 0,
    y: 0,
    width: bounds.maxX - bounds.minX,
    height: bounds.maxY - bounds.minY,
  };
  const frameCount = countFrames(scene.animation.durationSec);
  let frames: SkPicture[] = [];
  let stride = FIRST_PASS_STRIDE;

  const getFrame = memoize((frameIndex: number): SkPicture => {
    const recorder = skia.PictureRecorder();
    const canvas = recorder.beginRecording(expandRect(viewport, SHADOW_MARGIN));
    renderer.drawFrame(canvas, buildFrame(scene, frameIndex / frameCount), { bounds, viewport });
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  });

  function recordNextFrame(): void {
    const passIndexes = range(0, frameCount, stride);
    const missingIndex = passIndexes.find((frameIndex) => !getFrame.cache.has(frameIndex));
    if (missingIndex === undefined) {
      frames = passIndexes.map(getFrame);
      stride = Math.max(1, stride / 2);
    } else {
      getFrame(missingIndex);
    }
  }

  return {
    viewport,
    recordNextFrame,
    getFrames: () => frames,
    getFrameAtPhase: (phase) => getFrame(Math.floor(phase * frameCount)),
    isComplete: () => frames.length === frameCount,
  };
}

/** The count is a multiple of `FIRST_PASS_STRIDE`, so that every pass is evenly spaced. */
export function countFrames(durationSec: number): number {
  const frameCount = Math.min(durationSec * FRAMES_PER_SECOND, MAX_FRAME_COUNT);
  return Math.ceil(frameCount / FIRST_PASS_STRIDE) * FIRST_PASS_STRIDE;
}

function expandRect({ x, y, width, height }: SkRect, margin: number): SkRect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}
