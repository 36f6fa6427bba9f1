import type { Locator } from 'playwright-core';

/** In CSS pixels from the center of the touched element. */
type Offset = [x: number, y: number];

export interface FingerPath {
  from: Offset;
  to: Offset;
}

const STEP_COUNT = 12;

/** Moves one finger along each of `paths` at the same time, with real touch events. */
export async function performTouchGesture(target: Locator, ...paths: FingerPath[]): Promise<void> {
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`Touch target is not visible: target=${target.toString()}`);

  const getTouchPoints = (progress: number): { id: number; x: number; y: number }[] =>
    paths.map(({ from, to }, id) => ({
      id,
      x: box.x + box.width / 2 + from[0] + (to[0] - from[0]) * progress,
      y: box.y + box.height / 2 + from[1] + (to[1] - from[1]) * progress,
    }));

  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  await target.evaluate(() => new Promise(requestAnimationFrame));
}
