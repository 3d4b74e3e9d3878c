import type { ProgressListener } from '../core/progress';

const STEP_PERCENT = 10;

/** Returns a listener that prints a line to stderr for each stage, and for each tenth of it. */
export function createProgressPrinter(): ProgressListener {
  let previousLine = '';
  return ({ stage, completedCount, totalCount }) => {
    const percent = totalCount > 0 ? (100 * completedCount) / totalCount : 0;
    const roundedPercent = Math.floor(percent / STEP_PERCENT) * STEP_PERCENT;
    const line = roundedPercent > 0 ? `${stage}: ${roundedPercent}%` : `${stage}…`;
    if (line !== previousLine) console.error(line);
    previousLine = line;
  };
}
