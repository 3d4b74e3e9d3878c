import { formatDistance } from '@lookabout/domain';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../types';

/** The screen reader's text, with the unit in full: "Old Mill, 90 metres". */
export function useMarkerDescription({ place, distanceM }: Marker): string {
  const { t, i18n } = useTranslation();
  const [value, unit] = formatDistance(distanceM, i18n.language).split(' ');
  const distance = t(unit === 'km' ? 'camera.kilometres' : 'camera.metres', { value });
  return `${place.title}, ${distance}`;
}
