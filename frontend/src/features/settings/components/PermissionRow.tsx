import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';

const STATUS_TONES = {
  granted: 'success',
  denied: 'error',
  servicesOff: 'warning',
  undetermined: 'textSecondary',
} as const;

interface PermissionRowProps {
  icon: IconName;
  label: string;
  status: keyof typeof STATUS_TONES;
  onPress: () => void;
}

export function PermissionRow({ status, ...rowProps }: PermissionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      {...rowProps}
      value={<Badge label={t(`settings.permissions.${status}`)} tone={STATUS_TONES[status]} />}
    />
  );
}
