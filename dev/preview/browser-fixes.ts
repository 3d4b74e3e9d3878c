import { startDragScrolling } from './drag-scrolling';
import { enableWheelZoom } from './wheel-zoom';

const DEEP_LINK_PATH_PREFIX = '/places/';
const MAX_TAP_DISTANCE_PX = 10;

/** On a phone, a pan or a swipe cancels the press that it starts with. */
function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  const recordStart = ({ x, y }: PointerEvent): void => {
    start = { x, y };
  };
  const filterClick = (event: MouseEvent): void => {
    const isPointerClick = event.detail > 0;
    const distancePx = Math.hypot(event.x - start.x, event.y - start.y);
    if (isPointerClick && distancePx > MAX_TAP_DISTANCE_PX) event.stopPropagation();
  };
  document.addEventListener('pointerdown', recordStart, { capture: true });
  document.addEventListener('click', filterClick, { capture: true });
}

/** Makes a browser and its mouse behave like a phone. preview.css does the same for styles. */
export function applyBrowserFixes(): void {
  // Dragging an image would interrupt a swipe or a pan.
  document.addEventListener('dragstart', (event) => event.preventDefault());
  suppressClickAfterDrag();
  document.addEventListener('mousedown', startDragScrolling, { capture: true });
  enableWheelZoom();

  // React Navigation writes each route's name to the title.
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set: () => undefined });

  // It also writes each route to the URL, but can restore only a deep link from there.
  if (!location.pathname.startsWith(DEEP_LINK_PATH_PREFIX)) history.replaceState(null, '', '/');
}
