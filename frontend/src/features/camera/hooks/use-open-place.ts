import { useAdapters } from '@/contexts/adapters-context';
import type { CatalogPlace } from '@/features/places';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function useOpenPlace(): (place: CatalogPlace) => void {
  const { system } = useAdapters();
  const navigation = useAppNavigation();
  return (place) => {
    system.playHaptic();
    navigation.navigate('PlaceDetail', { placeId: place.id });
  };
}
