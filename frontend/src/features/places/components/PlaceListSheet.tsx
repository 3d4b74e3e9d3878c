import {
  computeDistanceM,
  formatDistance,
  type CatalogPlace,
  type Coordinate,
} from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { DottedRule } from '@/components/DottedRule';
import { ModalSheet } from '@/components/ModalSheet';
import { SPACING } from '@/constants/theme';
import { PlaceRow } from './PlaceRow';

interface PlaceListSheetProps {
  title: string;
  places: CatalogPlace[];
  /** Where distances are measured from. */
  origin: Coordinate | null;
  onSelect: (place: CatalogPlace) => void;
  onClose: () => void;
}

/** Lists the places that share one marker. */
export function PlaceListSheet({
  title,
  places,
  origin,
  onSelect,
  onClose,
}: PlaceListSheetProps): ReactElement {
  const { language } = useTranslation().i18n;
  return (
    <ModalSheet title={title} onClose={onClose}>
      <FlatList
        data={places}
        ItemSeparatorComponent={DottedRule}
        contentContainerStyle={styles.content}
        renderItem={({ item: place }) => (
          <PlaceRow
            place={place}
            distanceLabel={origin && formatDistance(computeDistanceM(origin, place), language)}
            onPress={() => onSelect(place)}
          />
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
