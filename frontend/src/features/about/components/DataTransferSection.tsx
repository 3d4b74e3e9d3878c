import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

const TRANSFERS = [
  { key: 'sync', icon: 'sync' },
  { key: 'route', icon: 'walk' },
  { key: 'map', icon: 'map-outline' },
  { key: 'feedback', icon: 'message-text-outline' },
  { key: 'local', icon: 'lock-outline' },
] as const;

export function DataTransferSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about.transfers.title')}>
      <RowGroup>
        {TRANSFERS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            label={t(`settings.about.transfers.${key}.label`)}
            description={t(`settings.about.transfers.${key}.description`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
