import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { StateMessage } from '@/components/StateMessage';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';

const ICONS = { noSensors: 'compass-off-outline', noCamera: 'camera-off-outline' } as const;

function TabButtons(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        icon="map"
        label={t('common.tabs.Map')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="view-list"
        label={t('common.tabs.List')}
        onPress={() => navigation.popTo('Tabs', { screen: 'List' })}
        style={styles.button}
      />
    </View>
  );
}

interface UnsupportedStateProps {
  reason: keyof typeof ICONS;
  actions?: ReactNode;
}

export function UnsupportedState({
  reason,
  actions = <TabButtons />,
}: UnsupportedStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={ICONS[reason]}
      title={t('camera.unsupported.title')}
      message={t(`camera.unsupported.${reason}`)}
    >
      {actions}
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
});
