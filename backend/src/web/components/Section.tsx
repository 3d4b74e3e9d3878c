import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title's rule. */
  trailing?: ReactNode;
  className?: string;
}

export function Section({ title, trailing, className, children }: SectionProps): ReactElement {
  return (
    <section className={className}>
      <div className="section-header">
        <h2>{title}</h2>
        {trailing}
      </div>
      {children}
    </section>
  );
}
