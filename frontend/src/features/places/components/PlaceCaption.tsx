import type { CatalogPlace } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { useDistanceLabel } from '../hooks/use-distance-label';

const NO_BREAK_SPACE = '\u00a0';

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
            {distanceLabel.replace(' ', NO_BREAK_SPACE)}
          </AppText>
        </>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
