import type { CatalogPlace } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { preventLineBreaks } from '@/services/prevent-line-breaks';
import { useDistanceLabel } from '../hooks/use-distance-label';

/** "Category · distance", or the category alone without a position. */
export function PlaceCaption({ place }: { place: CatalogPlace }): ReactElement {
  const distanceLabel = useDistanceLabel(place);
  return (
    <AppText variant="small" color="textSecondary" style={styles.caption}>
      {place.category.name}
      {distanceLabel !== null && (
        <>
          {' · '}
          <AppText variant="smallStrong" color="primary">
            {preventLineBreaks(distanceLabel)}
          </AppText>
        </>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
