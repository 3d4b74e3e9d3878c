import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/constants/navigation';
import { useContent } from '@/features/content';
import { ContactForm, MessageHistory } from '@/features/feedback';
import { formatShareText, usePlace } from '@/features/places';

export function ContactScreen({ route }: ScreenProps<'Contact'>): ReactElement {
  const { t } = useTranslation();
  const town = useContent((content) => content.town);
  const reportedPlace = usePlace(route.params?.placeId);
  const reportBody =
    reportedPlace &&
    `${t('feedback.reportIntroduction')} ${formatShareText(reportedPlace, town)}\n\n${t('feedback.reportPrompt')} `;
  return (
    <StackScreen title={t('feedback.title')}>
      <AppText variant="small" color="textSecondary">
        {t('feedback.introduction', {
          operatorName: town?.operator.name || t('feedback.unnamedOperator'),
        })}
      </AppText>
      <ContactForm
        initialTopic={reportedPlace ? 'suggestion' : 'question'}
        initialBody={reportBody ?? ''}
      />
      <MessageHistory />
    </StackScreen>
  );
}
