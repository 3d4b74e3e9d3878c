import { formatDistance } from '@lookabout/domain';
import { useTranslation } from 'react-i18next';
import type { VisibleMarker } from '../types';

/** The screen reader's text, with the unit in full: "Old Mill, 90 metres, ahead". */
export function useMarkerDescription({ place, distanceM, direction }: VisibleMarker): string {
  const { t, i18n } = useTranslation();
  const [value, unit] = formatDistance(distanceM, i18n.language).split(' ');
  const distance = t(unit === 'km' ? 'camera.kilometres' : 'camera.metres', { value });
  return `${place.title}, ${distance}, ${t(`camera.direction.${direction}`)}`;
}
