import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { renderContactRows } from '@/components/contact-rows';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useContent } from '@/features/content';
import { LinkRow } from './LinkRow';

export function OperatorSection(): ReactElement | null {
  const { t } = useTranslation();
  const town = useContent((content) => content.town);
  if (!town) return null;

  const { operator, privacyPolicyUrl, legalNoticeUrl } = town;
  return (
    <Section title={t('settings.about.operator')}>
      <RowGroup>
        <Row icon="town-hall" label={operator.name || town.name} />
        {renderContactRows(operator)}
        {privacyPolicyUrl !== null && (
          <LinkRow
            icon="shield-lock-outline"
            label={t('settings.about.privacyPolicy')}
            url={privacyPolicyUrl}
          />
        )}
        {legalNoticeUrl !== null && (
          <LinkRow
            icon="scale-balance"
            label={t('settings.about.legalNotice')}
            url={legalNoticeUrl}
          />
        )}
      </RowGroup>
    </Section>
  );
}
