import { computeDistanceM, formatDistance, type Coordinate } from '@lookabout/domain';
import { useTranslation } from 'react-i18next';
import { useUserPosition } from '@/features/location';

/** The formatted distance from the user to `coordinate`, or null without a position. */
export function useDistanceLabel(coordinate: Coordinate): string | null {
  const position = useUserPosition();
  const { i18n } = useTranslation();
  return position && formatDistance(computeDistanceM(position, coordinate), i18n.language);
}
