import { noop } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { scheduleRenderTask } from './renderQueue';

const frameCallbacks: (() => void)[] = [];
vi.stubGlobal('requestAnimationFrame', (callback: () => void) => frameCallbacks.push(callback));

function runFrames(frameCount: number) {
  for (let index = 0; index < frameCount; index += 1) {
    for (const callback of frameCallbacks.splice(0)) callback();
  }
}

test('alternates between tasks with one step per frame', () => {
  const stepNames: string[] = [];
  const cancelLoop = scheduleRenderTask(() => {
    stepNames.push('loop');
    return true;
  }, noop);
  scheduleRenderTask(() => {
    stepNames.push('still');
    return false;
  }, noop);

  runFrames(3);
  cancelLoop();

  expect(stepNames).toEqual(['loop', 'still', 'loop']);
});

test('does not run a cancelled task', () => {
  const runStep = vi.fn(() => false);
  const cancelTask = scheduleRenderTask(runStep, noop);

  cancelTask();
  runFrames(1);

  expect(runStep).not.toHaveBeenCalled();
});

test('reports a failed task once', () => {
  const onError = vi.fn();
  scheduleRenderTask(() => {
    throw new Error('Out of memory');
  }, onError);

  runFrames(2);

  expect(onError.mock.calls).toEqual([[new Error('Out of memory')]]);
});
