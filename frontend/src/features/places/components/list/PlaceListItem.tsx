import { formatDistance, type CatalogPlace } from '@lookabout/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CardSegment } from '@/components/CardSegment';
import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ListItem } from '../../services/list-items';
import { PlaceRow } from '../PlaceRow';

interface PlaceSegmentProps {
  place: CatalogPlace;
  distanceLabel: string | null;
  isFirst: boolean;
  isLast: boolean;
}

/** Memoized, so that a position fix renders only the rows whose rounded distance changed. */
const PlaceSegment = memo(function PlaceSegment({
  place,
  distanceLabel,
  ...segmentProps
}: PlaceSegmentProps): ReactElement {
  const navigation = useAppNavigation();
  const openPlace = (): void => {
    Keyboard.dismiss();
    navigation.navigate('PlaceDetail', { placeId: place.id });
  };
  return (
    <CardSegment {...segmentProps}>
      <PlaceRow place={place} distanceLabel={distanceLabel} onPress={openPlace} />
    </CardSegment>
  );
});

interface PlaceListItemProps {
  item: ListItem;
  onToggleSection: (categoryId: string) => void;
}

export function PlaceListItem({ item, onToggleSection }: PlaceListItemProps): ReactElement {
  const { t, i18n } = useTranslation();
  switch (item.type) {
    case 'header':
      return (
        <View style={styles.header}>
          <SectionLabel
            title={item.category.name}
            detail={t('places.sectionCount', { placeCount: item.placeCount })}
          />
        </View>
      );
    case 'place':
      return (
        <PlaceSegment
          place={item.place}
          distanceLabel={
            item.distanceM === null ? null : formatDistance(item.distanceM, i18n.language)
          }
          isFirst={item.isFirst}
          isLast={item.isLast}
        />
      );
    case 'toggle':
      return (
        <CardSegment isFirst={false} isLast>
          <TextButton
            label={
              item.isExpanded
                ? t('places.showFewer')
                : t('places.showAll', { total: item.placeCount })
            }
            onPress={() => onToggleSection(item.category.id)}
          />
        </CardSegment>
      );
  }
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm } });
