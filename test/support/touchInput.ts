import type { Page } from '@playwright/test';

export interface TouchPoint {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 6;
// Longer than the pause after which a released drag has no momentum.
const REST_DURATION_MS = 120;

/** Touches that go through Chromium's input pipeline, as a finger's do. */
export async function createFinger(page: Page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: TouchPoint[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  async function pressUntil(
    point: TouchPoint,
    waitForEffect: () => Promise<unknown>,
  ): Promise<void> {
    await sendTouch('touchStart', [point]);
    await waitForEffect();
    await sendTouch('touchEnd', []);
  }

  /** Moves and rests before it lifts. */
  function dragFinger(start: TouchPoint, end: TouchPoint): Promise<void> {
    return pressUntil(start, async () => {
      for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
        const share = step / DRAG_STEP_COUNT;
        await sendTouch('touchMove', [
          { x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share },
        ]);
      }
      await page.waitForTimeout(REST_DURATION_MS);
    });
  }

  /** Spreads two fingers from `startDistance` to `endDistance` on each side of `centre`. */
  async function pinchFingers(
    { x, y }: TouchPoint,
    startDistance: number,
    endDistance: number,
  ): Promise<void> {
    for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
      const distance = startDistance + ((endDistance - startDistance) * step) / DRAG_STEP_COUNT;
      await sendTouch(step === 0 ? 'touchStart' : 'touchMove', [
        { x: x - distance, y },
        { x: x + distance, y },
      ]);
    }
    await sendTouch('touchEnd', []);
  }

  return { pressUntil, dragFinger, pinchFingers };
}
