const DEEP_LINK_PATH_PREFIX = '/places/';

/** Removes browser behaviour that a phone does not have. preview.css does the same for styles. */
export function applyBrowserFixes(): void {
  // Dragging an image would interrupt a swipe or a pan.
  document.addEventListener('dragstart', (event) => event.preventDefault());

  // React Navigation writes each route's name to the title.
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set: () => undefined });

  // It also writes each route to the URL, but can restore only a deep link from there.
  if (!location.pathname.startsWith(DEEP_LINK_PATH_PREFIX)) history.replaceState(null, '', '/');
}
