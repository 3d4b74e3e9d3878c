import type { Progress } from '@lookabout/domain';

export type ProgressListener = (progress: Progress) => void;
