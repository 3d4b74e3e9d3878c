import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useAdapters } from '@/contexts/adapters-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { requestConfirmation } from '@/services/confirmation';
import { reportRejection } from '@/services/toast';
import { deleteNote, saveNote } from '../services/favourites-repository';
import { MAX_NOTE_LENGTH, noteFormSchema } from '../services/note-schema';
import { useFavourite } from '../store';

export function NoteForm({ placeId }: { placeId: string }): ReactElement {
  const adapters = useAdapters();
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const savedText = useFavourite(placeId)?.note?.text ?? '';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: savedText },
  });
  const typedText = useWatch({ control, name: 'text' }).trim();

  // The screen closes one render after the write, once the discard confirmation is off.
  const [isWritten, setIsWritten] = useState(false);
  useDiscardConfirmation(!isWritten && typedText !== savedText);
  useEffect(() => {
    if (isWritten) navigation.goBack();
  }, [isWritten, navigation]);

  const closeAfterWrite = (write: Promise<void>): void =>
    reportRejection(
      write.then(() => setIsWritten(true)),
      t('common.saveFailed'),
    );
  const submitNote = handleSubmit(({ text }) => closeAfterWrite(saveNote(adapters, placeId, text)));
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: t('favourites.note.deleteTitle'),
      message: t('favourites.note.deleteMessage'),
      confirmLabel: t('favourites.note.deleteConfirm'),
      onConfirm: () => closeAfterWrite(deleteNote(adapters, placeId)),
    });

  return (
    <>
      <TextField
        control={control}
        name="text"
        label={t('favourites.note.label')}
        placeholder={t('favourites.note.placeholder')}
        errorMessage={
          typedText === ''
            ? t('favourites.note.empty')
            : t('favourites.note.tooLong', { maxLength: MAX_NOTE_LENGTH })
        }
        maxCodePointCount={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
      <Button icon="check" label={t('favourites.note.save')} onPress={() => void submitNote()} />
      {savedText !== '' && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('favourites.note.delete')}
          onPress={confirmDeletion}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {t('favourites.note.privacy')}
      </AppText>
    </>
  );
}
