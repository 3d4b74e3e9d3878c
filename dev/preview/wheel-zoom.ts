const MAP_SELECTOR = ':has(> [data-testid="base-map"])';
/** Exceeds a zoom step's animation. A trackpad sends an event for each frame. */
const STEP_INTERVAL_MS = 350;
/** Smaller deltas are the end of a trackpad's momentum. */
const MIN_DELTA_PX = 4;

function dispatchTap(map: Element, { clientX, clientY }: WheelEvent, fingerCount: number): void {
  // The gesture handlers capture each pointer, which throws for a synthetic one.
  map.setPointerCapture = () => undefined;
  map.releasePointerCapture = () => undefined;
  for (const type of ['pointerdown', 'pointerup']) {
    for (let pointerId = 0; pointerId < fingerCount; pointerId++) {
      map.dispatchEvent(
        new PointerEvent(type, { pointerId, pointerType: 'mouse', clientX, clientY }),
      );
    }
  }
}

/** Over the map, turns the wheel into the gestures that zoom: a double tap and a two-finger tap. */
export function enableWheelZoom(): void {
  let lastStepTimeMs = -Infinity;
  const zoomMap = (event: WheelEvent): void => {
    const { target, deltaY, timeStamp } = event;
    const map = (target as Element).closest(MAP_SELECTOR);
    if (!map) return;
    // A pinch on a trackpad would otherwise zoom the page.
    event.preventDefault();
    if (Math.abs(deltaY) < MIN_DELTA_PX || timeStamp - lastStepTimeMs < STEP_INTERVAL_MS) return;

    lastStepTimeMs = timeStamp;
    if (deltaY > 0) {
      dispatchTap(map, event, 2);
    } else {
      dispatchTap(map, event, 1);
      dispatchTap(map, event, 1);
    }
  };
  document.addEventListener('wheel', zoomMap, { passive: false });
}
