import { categoryInputSchema, type CategoryInput } from '@lookabout/domain';
import { Modal, Stack, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { DiscardChangesDialog } from '@/components/DiscardChangesDialog';
import { FormFooter } from '@/components/FormFooter';
import { useEditForm } from '@/hooks/use-edit-form';
import { hasUnsavedChanges } from '@/hooks/use-unsaved-changes';
import { showSuccess } from '@/services/toasts';
import { createCategory, updateCategory } from '../services/categories.api';
import type { IndexedCategory } from '../services/category-index';
import { CategoryDeletion } from './CategoryDeletion';
import { CategorySelect } from './CategorySelect';
import { IconPicker } from './IconPicker';

const NEW_CATEGORY: CategoryInput = { name: '', icon: '', parentId: null };

interface CategoryFormProps {
  /** Null adds a category. */
  category: IndexedCategory | null;
  onClose: () => void;
}

function CategoryForm({ category, onClose }: CategoryFormProps): ReactElement {
  const { form, submitForm, status } = useEditForm({
    schema: categoryInputSchema,
    storedRecord: category ?? NEW_CATEGORY,
    saveEdit: (edit) =>
      category ? updateCategory(category.id, edit) : createCategory(edit.fields),
    onSaved: () => {
      showSuccess('The category is saved.');
      onClose();
    },
  });

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="lg">
        <TextInput
          label="Name"
          description="The app translates the built-in names, but not a name that you type."
          data-autofocus
          {...form.getInputProps('name')}
        />
        {!category?.isProtected && (
          <CategorySelect
            label="Belongs to"
            emptyLabel="Nothing: it is a main category"
            isSelectable={({ isActive, pathIds }) =>
              isActive && !(category && pathIds.includes(category.id))
            }
            {...form.getInputProps('parentId')}
          />
        )}
        <IconPicker
          initialIcon={category && { name: category.icon, path: category.iconPath }}
          error={form.errors.icon}
          onChange={(icon) => form.setFieldValue('icon', icon)}
        />
        <FormFooter status={status} submitLabel="Save category">
          {category && !category.isProtected && (
            <CategoryDeletion category={category} onDeleted={onClose} />
          )}
        </FormFooter>
      </Stack>
    </form>
  );
}

export function CategoryDialog({
  category,
  isOpen,
  onClose,
}: CategoryFormProps & { isOpen: boolean }): ReactElement {
  const [isConfirming, confirmation] = useDisclosure();
  const requestClose = (): void => (hasUnsavedChanges() ? confirmation.open() : onClose());
  const discardChanges = (): void => {
    confirmation.close();
    onClose();
  };

  return (
    <>
      <Modal
        opened={isOpen}
        onClose={requestClose}
        closeOnEscape={!isConfirming}
        size="lg"
        title={category ? 'Edit category' : 'Add a category'}
      >
        <CategoryForm key={category?.id} category={category} onClose={onClose} />
      </Modal>
      <DiscardChangesDialog
        isOpen={isConfirming}
        onDiscard={discardChanges}
        onCancel={confirmation.close}
      />
    </>
  );
}
