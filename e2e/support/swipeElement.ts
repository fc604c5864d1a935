import type { Locator } from '@playwright/test';

const MOVE_COUNT = 12;

export type SwipeDirection = 'left' | 'right' | 'up' | 'down';

const UNIT_VECTORS = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

/** Drags one finger across `target`. Playwright's touchscreen can only tap. */
export async function swipeElement(
  target: Locator,
  direction: SwipeDirection,
  distancePx: number,
): Promise<void> {
  await target.tap({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('The swipe target has no bounding box');
  const vector = UNIT_VECTORS[direction];
  // A horizontal swipe starts off-centre, so that it has room to travel.
  const startX = box.x + box.width / 2 - (vector.x * box.width) / 4;
  const startY = box.y + box.height / 2;

  const session = await target.page().context().newCDPSession(target.page());
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    const offset = (distancePx * moveIndex) / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX + vector.x * offset, y: startY + vector.y * offset }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
