import type { IconName } from '@/components/Icon';
import type { Turn } from './types';

export const MANEUVER_ICONS: Record<Turn['maneuver'], IconName> = {
  continue: 'arrow-up-thick',
  'slight-left': 'arrow-top-left-thick',
  left: 'arrow-left-top-bold',
  'sharp-left': 'arrow-u-down-left-bold',
  'slight-right': 'arrow-top-right-thick',
  right: 'arrow-right-top-bold',
  'sharp-right': 'arrow-u-down-right-bold',
  steps: 'stairs',
  'steps-left': 'stairs',
  'steps-right': 'stairs',
  arrive: 'flag-checkered',
};
