import {
  createMailUrl,
  createPhoneUrl,
  createWebsiteUrl,
  type CatalogPlace,
} from '@lookabout/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSystemActions } from '@/hooks/use-system-actions';
import { ActionTile } from './ActionTile';

/** Call, Mail and Website, for the fields that are filled. `children` are further tiles. */
export function ContactActions({
  place,
  children,
}: PropsWithChildren<{ place: CatalogPlace }>): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useSystemActions();
  const isOnline = useIsOnline();
  const actions = [
    { icon: 'phone', label: t('places.call'), url: createPhoneUrl(place.phone) },
    { icon: 'email-outline', label: t('places.mail'), url: createMailUrl(place.email) },
    { icon: 'web', label: t('places.website'), url: createWebsiteUrl(place.website) },
  ] as const;

  return (
    <View style={styles.actions}>
      <View style={styles.tiles}>
        {actions.map(
          ({ icon, label, url }) =>
            url && (
              <ActionTile
                key={icon}
                icon={icon}
                label={label}
                disabled={!isOnline}
                onPress={() => openUrl(url)}
              />
            ),
        )}
        {children}
      </View>
      {!isOnline && actions.some(({ url }) => url) && (
        <AppText variant="caption" color="textSecondary">
          {t('places.offlineHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
