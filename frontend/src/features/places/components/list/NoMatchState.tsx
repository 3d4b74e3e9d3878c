import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ICON_SIZES, SPACING } from '@/constants/theme';

interface NoMatchStateProps {
  suggestions: string[];
  onSelectSuggestion: (query: string) => void;
  onClear: () => void;
}

/** Compact and at the top of the list, so that it stays visible above the keyboard. */
export function NoMatchState({
  suggestions,
  onSelectSuggestion,
  onClear,
}: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="map-search-outline" size={ICON_SIZES.hero} />
        <AppText role="heading" variant="heading" style={styles.text}>
          {t('places.noMatch')}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {t(suggestions.length > 0 ? 'places.didYouMean' : 'places.noMatchHint')}
        </AppText>
      </View>
      {suggestions.map((suggestion) => (
        <Button
          key={suggestion}
          variant="secondary"
          icon="magnify"
          label={suggestion}
          onPress={() => onSelectSuggestion(suggestion)}
        />
      ))}
      <Button icon="filter-remove-outline" label={t('places.clearFilters')} onPress={onClear} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.md, padding: SPACING.lg },
  heading: { alignItems: 'center', gap: SPACING.xs },
  text: { textAlign: 'center' },
});
