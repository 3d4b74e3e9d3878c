import type { ReactElement, ReactNode } from 'react';
import classes from './FieldGrid.module.css';

/** Puts as many fields side by side as fit. */
export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
  return <div className={classes.grid}>{children}</div>;
}
