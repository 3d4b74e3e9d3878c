import type { ReactElement } from 'react';

interface IconProps {
  /** Path data of a Material Community Icon. */
  path: string;
  sizePx?: number;
}

/** Decorative: the surrounding control carries the label. */
export function Icon({ path, sizePx = 22 }: IconProps): ReactElement {
  return (
    <svg viewBox="0 0 24 24" width={sizePx} height={sizePx} style={{ flexShrink: 0 }} aria-hidden>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
