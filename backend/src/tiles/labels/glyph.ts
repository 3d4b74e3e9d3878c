/** A character whose centre is at `x`, `y`, in world pixels of one zoom. */
export interface Glyph {
  character: string;
  x: number;
  y: number;
  /** Clockwise rotation of the baseline. */
  angleDeg: number;
}
