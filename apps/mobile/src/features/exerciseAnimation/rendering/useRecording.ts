import type { SkPicture, SkRect } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { useServices } from '../../../services/ServicesContext';
import { type FigureSpec, getAnimationLoop } from './figureCache';
import { scheduleRenderTask } from './renderQueue';

export interface Recording {
  viewport: SkRect;
  /** Evenly spaced over the loop. Empty until the first pass is recorded. */
  frames: SkPicture[];
  /** Shown while `frames` is empty. */
  poster: SkPicture;
}

/** Records one frame for a paused figure, and the whole loop while `isRunning`. */
export function useRecording(
  spec: FigureSpec,
  phase: DerivedValue<number>,
  isRunning: boolean,
): Recording | null {
  const { reportError } = useServices();
  const [recording, setRecording] = useState<Recording | null>(null);

  useEffect(() => {
    let publishedFrames: SkPicture[] | null = null;
    return scheduleRenderTask(() => {
      const loop = getAnimationLoop(spec);
      if (loop.getFrames() === publishedFrames) {
        loop.recordNextFrame();
        return true;
      }
      publishedFrames = loop.getFrames();
      const poster = loop.getFrameAtPhase(phase.get());
      setRecording({ viewport: loop.viewport, frames: publishedFrames, poster });
      return isRunning && !loop.isComplete();
    }, reportError);
  }, [spec, phase, isRunning, reportError]);

  return recording;
}
