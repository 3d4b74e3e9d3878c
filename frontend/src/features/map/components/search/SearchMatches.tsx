import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DottedRule } from '@/components/DottedRule';
import { TextButton } from '@/components/TextButton';
import { useUserPosition } from '@/features/location';
import { useCatalog, type CatalogPlace } from '@/features/places';
import type { MapSearch } from '../../hooks/use-map-search';
import { rankMatches } from '../../services/place-ranking';
import { PlacePicker } from '../PlacePicker';
import { MatchRow } from './MatchRow';

/** As many as fit above the keyboard. */
const PREVIEW_ROW_COUNT = 3;

/** The best matches while the user types, and their count afterwards. Both lead to the full list. */
export function SearchMatches({
  search: { places, query, isTyping, endTyping },
  onSelect,
}: {
  search: MapSearch;
  onSelect: (place: CatalogPlace) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { searchIndex } = useCatalog();
  const position = useUserPosition();
  const [isListOpen, setIsListOpen] = useState(false);
  const matches = useMemo(
    () => rankMatches(places, searchIndex, query, position),
    [places, searchIndex, query, position],
  );
  const openList = (): void => {
    endTyping();
    setIsListOpen(true);
  };

  if (isListOpen) {
    return (
      <PlacePicker places={matches} onSelect={onSelect} onClose={() => setIsListOpen(false)} />
    );
  }
  if (!isTyping) {
    return (
      <Banner
        icon="map-search-outline"
        message={t('places.count', { count: matches.length })}
        action={{ label: t('map.showList'), onPress: openList }}
      />
    );
  }
  return (
    <Card>
      {matches.slice(0, PREVIEW_ROW_COUNT).map((place, index) => (
        <Fragment key={place.id}>
          {index > 0 && <DottedRule />}
          <MatchRow place={place} onPress={() => onSelect(place)} />
        </Fragment>
      ))}
      {matches.length > PREVIEW_ROW_COUNT && (
        <>
          <DottedRule />
          <TextButton label={t('places.showAll', { total: matches.length })} onPress={openList} />
        </>
      )}
    </Card>
  );
}
