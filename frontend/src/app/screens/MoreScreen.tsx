import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { OfflinePill } from '@/components/OfflinePill';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TabHeader } from '@/components/TabHeader';
import { APP_VERSION } from '@/constants/config';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useCameraPermission } from '@/features/camera';
import { ContactRow } from '@/features/feedback';
import { useLocationAction, useLocationStatus } from '@/features/location';
import { PermissionRow, useSettings } from '@/features/settings';
import { ClearStorageRow, SyncCard } from '@/features/sync';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSystemActions } from '@/hooks/use-system-actions';

const LOCATION_PERMISSION_STATUSES = {
  notAsked: 'undetermined',
  denied: 'denied',
  servicesOff: 'servicesOff',
  waiting: 'granted',
  available: 'granted',
} as const;

function PermissionRows(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useSystemActions();
  const locationStatus = useLocationStatus();
  const locationAction = useLocationAction();
  const { status: cameraStatus, requestPermission } = useCameraPermission();
  return (
    <RowGroup>
      <PermissionRow
        icon="map-marker-outline"
        label={t('settings.permissions.location')}
        status={LOCATION_PERMISSION_STATUSES[locationStatus]}
        onPress={locationAction.onPress}
      />
      <PermissionRow
        icon="camera-outline"
        label={t('settings.permissions.camera')}
        status={cameraStatus ?? 'undetermined'}
        onPress={cameraStatus === 'undetermined' ? requestPermission : openSettings}
      />
    </RowGroup>
  );
}

function AppRows(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const appearance = useSettings((settings) => settings.appearance);
  return (
    <RowGroup>
      <Row
        icon="theme-light-dark"
        label={t('settings.appearance.title')}
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <Row
        icon="translate"
        label={t('settings.language.title')}
        value={t('settings.language.name')}
        onPress={() => navigation.navigate('Language')}
      />
      <ClearStorageRow />
      <ContactRow />
      <Row
        icon="information-outline"
        label={t('settings.about.title')}
        value={APP_VERSION}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.More')}>
        <OfflinePill />
      </TabHeader>
      <ScrollView contentContainerStyle={styles.content}>
        <SyncCard />
        <Section title={t('settings.permissions.title')}>
          <PermissionRows />
        </Section>
        <Section title={t('settings.app')}>
          <AppRows />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SCREEN_MARGIN, paddingTop: 0 },
});
