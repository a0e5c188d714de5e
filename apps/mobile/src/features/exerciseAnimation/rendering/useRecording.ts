import type { SkPicture, SkRect } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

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

interface RecordingOptions {
  posterPhase: number;
  isEnabled: boolean;
  isRunning: boolean;
}

/** Records one frame once `isEnabled`, and the whole loop while `isRunning`. */
export function useRecording(
  spec: FigureSpec,
  { posterPhase, isEnabled, isRunning }: RecordingOptions,
): Recording | null {
  const { reportError } = useServices();
  const [recording, setRecording] = useState<Recording | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    let publishedFrames: SkPicture[] | null = null;
    return scheduleRenderTask(() => {
      const loop = getAnimationLoop(spec);
      if (loop.getFrames() === publishedFrames) {
        loop.recordNextFrame();
        return true;
      }
      publishedFrames = loop.getFrames();
      const poster = loop.getFrameAtPhase(posterPhase);
      setRecording({ viewport: loop.viewport, frames: publishedFrames, poster });
      return isRunning && !loop.isComplete();
    }, reportError);
  }, [spec, posterPhase, isEnabled, isRunning, reportError]);

  return recording;
}
