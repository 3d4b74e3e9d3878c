import { formatAddress, type CatalogPlace } from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { renderContactRows } from '@/components/contact-rows';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

export function FactsSection({ place }: { place: CatalogPlace }): ReactElement | null {
  const { t } = useTranslation();
  const contactRows = renderContactRows({ ...place, address: formatAddress(place) });
  if (contactRows.length === 0 && place.wheelchair === null) return null;
  return (
    <Section title={t('places.facts')}>
      <RowGroup>
        {contactRows}
        {place.wheelchair && (
          <Row icon="wheelchair-accessibility" label={t(`places.wheelchair.${place.wheelchair}`)} />
        )}
      </RowGroup>
    </Section>
  );
}
