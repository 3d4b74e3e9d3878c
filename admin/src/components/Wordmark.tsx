import type { ReactElement } from 'react';
import classes from './Wordmark.module.css';

export function Wordmark({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  return (
    <div className={classes.wordmark} data-large={isLarge}>
      <span className={classes.logo} />
      Lookabout
    </div>
  );
}
