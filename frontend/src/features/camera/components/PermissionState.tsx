import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { StateMessage } from '@/components/StateMessage';
import { useSystemActions } from '@/hooks/use-system-actions';

interface PermissionStateProps {
  status: 'undetermined' | 'denied';
  onRequest: () => void;
}

export function PermissionState({ status, onRequest }: PermissionStateProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useSystemActions();
  const isDenied = status === 'denied';
  return (
    <StateMessage
      icon={isDenied ? 'camera-lock-outline' : 'camera-marker-outline'}
      title={t(`camera.permission.${status}.title`)}
      message={t(`camera.permission.${status}.message`)}
    >
      {isDenied ? (
        <Button icon="cog-outline" label={t('common.openSettings')} onPress={openSettings} />
      ) : (
        <Button icon="camera" label={t('camera.permission.request')} onPress={onRequest} />
      )}
    </StateMessage>
  );
}
