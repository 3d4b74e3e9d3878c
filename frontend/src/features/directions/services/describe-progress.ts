import { formatDistance } from '@lookabout/domain';
import type { TFunction } from 'i18next';
import { COMPASS_POINTS } from '@/features/camera';
import type { Turn } from '../types';

const WALKING_METRES_PER_MINUTE = 80;
const MINUTES_PER_HOUR = 60;
const MAX_IMMINENT_TURN_DISTANCE_M = 10;

export function describeWalkingTime(distanceM: number, t: TFunction): string {
  const totalMinutes = Math.max(1, Math.round(distanceM / WALKING_METRES_PER_MINUTE));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return t(hours > 0 ? 'directions.hours' : 'directions.minutes', { hours, minutes });
}

export function describeBearing(bearingDeg: number, t: TFunction): string {
  const index = Math.round((bearingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return t(`directions.headings.${COMPASS_POINTS[index]}`);
}

export function describeTurn(
  { maneuver, streetName }: Turn,
  placeTitle: string,
  t: TFunction,
): string {
  if (maneuver === 'arrive') return t('directions.arriveAt', { place: placeTitle });
  return streetName === null
    ? t(`directions.turns.${maneuver}`)
    : t(`directions.streetTurns.${maneuver}`, { street: streetName });
}

export function isTurnImminent(distanceM: number): boolean {
  return distanceM <= MAX_IMMINENT_TURN_DISTANCE_M;
}

export function describeTurnDistance(distanceM: number, language: string, t: TFunction): string {
  return isTurnImminent(distanceM)
    ? t('directions.now')
    : t('directions.inDistance', { distance: formatDistance(distanceM, language) });
}
