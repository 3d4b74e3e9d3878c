import type { ReactElement } from 'react';

/** `path` is an export of @mdi/js. The icon is decorative and scales with the font size. */
export function Icon({ path }: { path: string }): ReactElement {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}
