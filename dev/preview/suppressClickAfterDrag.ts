const DRAG_THRESHOLD_PX = 10;

/** A phone cancels a press when a swipe begins. A browser still sends `click` after a mouse drag. */
export function suppressClickAfterDrag(): void {
  let pressX = 0;
  let pressY = 0;
  const recordPress = (event: PointerEvent): void => {
    pressX = event.clientX;
    pressY = event.clientY;
  };
  const filterClick = (event: MouseEvent): void => {
    const isPointerClick = event.detail > 0;
    const distance = Math.hypot(event.clientX - pressX, event.clientY - pressY);
    if (isPointerClick && distance > DRAG_THRESHOLD_PX) event.stopPropagation();
  };
  addEventListener('pointerdown', recordPress, { capture: true });
  addEventListener('click', filterClick, { capture: true });
}
