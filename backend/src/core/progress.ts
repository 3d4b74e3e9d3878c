export interface Progress {
  /** What is being done, in the operator's words: "Drawing the map". */
  stage: string;
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;
