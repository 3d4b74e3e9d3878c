import { zodResolver } from '@hookform/resolvers/zod';
import {
  emailAddressSchema,
  FEEDBACK_TOPICS,
  feedbackSchema,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
  type FeedbackTopic,
} from '@lookabout/domain';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/contexts/adapters-context';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useIsOnline } from '@/hooks/use-is-online';
import { reportRejection, showToast } from '@/services/toast';
import { queueMessage } from '../services/feedback-repository';

const contactFormSchema = feedbackSchema.extend({
  replyEmail: z.union([z.string().trim().length(0), emailAddressSchema]),
});

interface ContactFormProps {
  initialTopic: FeedbackTopic;
  initialBody: string;
}

export function ContactForm({ initialTopic, initialBody }: ContactFormProps): ReactElement {
  const adapters = useAdapters();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: { topic: initialTopic, body: initialBody, replyEmail: '' },
  });
  const { value: selectedTopic, onChange: selectTopic } = useController({
    control,
    name: 'topic',
  }).field;
  const typedBody = useWatch({ control, name: 'body' }).trim();
  const hasUserText = typedBody !== '' && typedBody !== initialBody.trim();
  useDiscardConfirmation(hasUserText);

  const submitMessage = handleSubmit(async (values) => {
    await queueMessage(adapters, { ...values, replyEmail: values.replyEmail || null });
    reset({ ...values, body: '' });
    Keyboard.dismiss();
    showToast({ message: t(isOnline ? 'feedback.thanks' : 'feedback.savedOffline') });
  });

  return (
    <View style={styles.form}>
      <AppText variant="smallStrong">{t('feedback.topic')}</AppText>
      <View role="radiogroup" aria-label={t('feedback.topic')} style={styles.topics}>
        {FEEDBACK_TOPICS.map((topic) => (
          <Chip
            key={topic}
            role="radio"
            label={t(`feedback.topics.${topic}`)}
            isSelected={topic === selectedTopic}
            onPress={() => selectTopic(topic)}
          />
        ))}
      </View>
      <TextField
        control={control}
        name="body"
        label={t('feedback.message')}
        placeholder={t('feedback.messagePlaceholder')}
        errorMessage={t('feedback.messageError', {
          minLength: MIN_FEEDBACK_LENGTH,
          maxLength: MAX_FEEDBACK_LENGTH,
        })}
        maxCodePointCount={MAX_FEEDBACK_LENGTH}
        multiline
      />
      <TextField
        control={control}
        name="replyEmail"
        label={t('feedback.replyEmail')}
        placeholder={t('feedback.replyEmailPlaceholder')}
        errorMessage={t('feedback.replyEmailError')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        icon="send"
        label={t('feedback.send')}
        disabled={!hasUserText || formState.isSubmitting}
        onPress={() => reportRejection(submitMessage(), t('common.saveFailed'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
