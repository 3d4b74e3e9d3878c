import type { CSSProperties, ReactElement } from 'react';

export function HeroTitle({ overline, title }: { overline: string; title: string }): ReactElement {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  return (
    <>
      <p className="overline">{overline}</p>
      <h1 className="display-text" style={{ '--word-length': longestWordLength } as CSSProperties}>
        {title}
      </h1>
    </>
  );
}
