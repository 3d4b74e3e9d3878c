import type { ReactElement, ReactNode } from 'react';
import classes from './Columns.module.css';

/** A wide and a narrow column, which stack where they do not fit side by side. */
export function Columns({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return <div className={classes.columns}>{children}</div>;
}
