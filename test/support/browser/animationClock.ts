import type { Page } from 'playwright-core';

const FRAME_INTERVAL_MS = 50;

/** Stops the time that Reanimated reads. Frames are still drawn. */
export async function freezeAnimations(page: Page): Promise<void> {
  await page.evaluate(() => {
    const frozenAtMs = performance.now();
    const requestFrame = window.requestAnimationFrame.bind(window);
    performance.now = () => frozenAtMs;
    window.requestAnimationFrame = (callback) => requestFrame(() => callback(performance.now()));
  });
}

/** Plays frozen animations for `durationMs`, however slowly the frames are drawn. */
export async function advanceAnimations(page: Page, durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
    await page.evaluate((intervalMs) => {
      const frameTimeMs = performance.now() + intervalMs;
      performance.now = () => frameTimeMs;
      return new Promise(requestAnimationFrame);
    }, FRAME_INTERVAL_MS);
  }
}
