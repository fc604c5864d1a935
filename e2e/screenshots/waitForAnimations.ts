import type { Page } from '@playwright/test';

/** Reanimated animates by changing styles, so the end is a run of frames with no DOM mutation. */
const STABLE_FRAME_COUNT = 12;
/** Bounds the wait on a screen with an endless animation. */
const TIMEOUT_MS = 5000;

export function waitForAnimations(page: Page): Promise<void> {
  return page.evaluate(
    async ({ stableFrameCount, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let frameCount = 0;
      const observer = new MutationObserver(() => (frameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (frameCount < stableFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations !== Infinity,
          );
        frameCount = isAnimating ? 0 : frameCount + 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, timeoutMs: TIMEOUT_MS },
  );
}
