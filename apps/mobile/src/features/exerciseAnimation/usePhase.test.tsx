import { expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';

import { usePhase } from './usePhase';

const LOOP = { isAdvancing: true, loopDurationMs: 10_000 };
const HOLD = { ...LOOP, holdInterval: { startPhase: 0.4, endPhase: 0.8 } };

async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

test.each([
  [2000, 0.2],
  [9000, 0.7],
  [13_000, 0.5],
  [17_000, 0.7],
])(
  'oscillates within the hold interval once it reaches it: %d ms is phase %d',
  async (elapsedMs, expectedPhase) => {
    const { result } = renderHook(() => usePhase(HOLD));

    await advanceTime(elapsedMs);

    expect(result.current.get()).toBeCloseTo(expectedPhase, 1);
  },
);

test('enters the next hold when the figure is already leaving the held pose', async () => {
  const { result } = renderHook(() => usePhase({ ...HOLD, initialPhase: 0.9 }));

  await advanceTime(7000);

  expect(result.current.get()).toBeCloseTo(0.6, 1);
});

test('leaves the held pose when the hold ends', async () => {
  const initialProps: Parameters<typeof usePhase>[0] = HOLD;
  const { result, rerender } = renderHook(usePhase, { initialProps });
  await advanceTime(9000);

  rerender(LOOP);
  await advanceTime(2000);

  expect(result.current.get()).toBeCloseTo(0.9, 1);
});
