import type { Coordinate } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CONTROL_HEIGHT, MAX_COMPACT_FONT_SCALE, SPACING } from '@/constants/theme';
import { CategoryIcon } from '@/features/places';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { DROPPED_PIN_APPEARANCE } from '../../constants';

export function DroppedPinCard({ coordinate }: { coordinate: Coordinate }): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <CategoryIcon category={DROPPED_PIN_APPEARANCE} size={CONTROL_HEIGHT} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('map.droppedPin')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('map.droppedPinHint')}
          </AppText>
        </View>
      </View>
      <Button
        icon="panorama-variant-outline"
        label={t('places.lookAround')}
        onPress={() => navigation.navigate('LookAround', { origin: coordinate })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
