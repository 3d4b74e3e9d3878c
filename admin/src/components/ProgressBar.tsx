import type { ReactElement } from 'react';
import classes from './ProgressBar.module.css';

const SEGMENT_COUNT = 20;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, or null while the amount of work is unknown. */
  fraction: number | null;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const filledCount = Math.round((fraction ?? 0) * SEGMENT_COUNT);
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={fraction === null ? undefined : Math.round(fraction * 100)}
      className={classes.bar}
    >
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <span
          key={index}
          data-filled={index < filledCount}
          style={{ animationDelay: `${index / SEGMENT_COUNT}s` }}
        />
      ))}
    </div>
  );
}
