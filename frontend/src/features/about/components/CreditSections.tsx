import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { OSM_COPYRIGHT_URL } from '@/constants/config';
import { LICENCES } from '../constants';
import { LinkRow } from './LinkRow';

export function CreditSections(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('settings.about.credits')}>
        <RowGroup>
          <LinkRow
            icon="earth"
            label={t('settings.about.osmCredit')}
            description={t('settings.about.osmDescription')}
            url={OSM_COPYRIGHT_URL}
          />
          <Row
            icon="image-outline"
            label={t('settings.about.photos')}
            description={t('settings.about.photosDescription')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.about.licences')}>
        <RowGroup>
          {LICENCES.map(({ name, url, works }) => (
            <LinkRow key={name} icon="license" label={name} description={works} url={url} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
