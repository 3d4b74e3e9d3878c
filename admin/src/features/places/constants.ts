import type { PlaceStatus } from '@lookabout/domain';

export const STATUS_LABELS: Record<PlaceStatus, string> = {
  published: 'Published',
  review: 'To review',
  deleted: 'Deleted',
};
