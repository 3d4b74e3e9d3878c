import type { ComponentProps, ReactElement } from 'react';
import classes from './RowList.module.css';

/** A list whose `li` children are separated by dotted rules. */
export function RowList(listProps: ComponentProps<'ul'>): ReactElement {
  return <ul className={classes.list} {...listProps} />;
}
