import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import type { Note } from '../types';

export function NoteSection({ note, onEdit }: { note: Note; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('favourites.note.label')}>
      <Card>
        <Row
          icon="note-text-outline"
          label={note.text}
          actionIcon="pencil-outline"
          accessibilityHint={t('favourites.note.editHint')}
          onPress={onEdit}
        />
      </Card>
    </Section>
  );
}
