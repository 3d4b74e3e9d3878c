function isHorizontalScrollView(target: EventTarget): target is HTMLElement {
  return (
    target instanceof HTMLElement &&
    target.scrollWidth > target.clientWidth &&
    getComputedStyle(target).overflowX === 'auto'
  );
}

/** Lets a mouse drag a row of chips, as a finger does. A wheel scrolls only vertically. */
export function startDragScrolling(start: MouseEvent): void {
  const scrollView = start.composedPath().find(isHorizontalScrollView);
  if (!scrollView || start.button !== 0) return;

  const startScrollLeft = scrollView.scrollLeft;
  const followMouse = ({ x }: MouseEvent): void => {
    scrollView.scrollLeft = startScrollLeft + start.x - x;
  };
  const endDrag = (): void => document.removeEventListener('mousemove', followMouse);
  document.addEventListener('mousemove', followMouse);
  document.addEventListener('mouseup', endDrag, { once: true });
}
