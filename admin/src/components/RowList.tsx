import type { ReactElement, ReactNode } from 'react';
import classes from './RowList.module.css';

/** A list whose `li` children are separated by dotted rules. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  return <ul className={classes.list}>{children}</ul>;
}
