import { wheelchairAccessSchema } from '@lookabout/domain';
import { Checkbox, NativeSelect, TagsInput, Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/FieldGrid';
import { Section } from '@/components/Section';
import { CategorySelect, useCategories } from '@/features/categories';
import { WHEELCHAIR_LABELS } from '../constants';
import type { PlaceFormProps } from '../types';

const WHEELCHAIR_OPTIONS = [
  { value: '', label: 'Not known' },
  ...Object.entries(WHEELCHAIR_LABELS).map(([value, label]) => ({ value, label })),
];

export function BasicsSection({ form, isNew }: PlaceFormProps & { isNew: boolean }): ReactElement {
  const categoriesById = useCategories().data;
  const selectCategory = (categoryId: string | null): void => {
    form.setFieldValue('categoryId', categoryId);
    const category = categoriesById?.get(categoryId ?? '');
    if (isNew && category) form.setFieldValue('isBusiness', category.isBusiness);
  };
  const setWheelchairAccess = (value: string): void =>
    form.setFieldValue('wheelchair', value ? wheelchairAccessSchema.parse(value) : null);
  // The error of a single keyword has a path such as "keywords.2".
  const keywordErrorPath = Object.keys(form.errors).find((path) => path.startsWith('keywords'));

  return (
    <Section title="About this place">
      <FieldGrid>
        <TextInput
          label="Name"
          description="Without one, visitors see the category."
          {...form.getInputProps('name')}
        />
        <CategorySelect
          label="Category"
          placeholder="Choose or type"
          {...form.getInputProps('categoryId')}
          onChange={selectCategory}
        />
      </FieldGrid>
      <Textarea
        label="Description"
        autosize
        minRows={3}
        maxRows={14}
        {...form.getInputProps('description')}
      />
      <FieldGrid>
        <TextInput
          label="Source of the description"
          description="If someone else wrote it."
          {...form.getInputProps('descriptionCredit')}
        />
        <NativeSelect
          label="Wheelchair access"
          data={WHEELCHAIR_OPTIONS}
          {...form.getInputProps('wheelchair')}
          onChange={(event) => setWheelchairAccess(event.currentTarget.value)}
        />
      </FieldGrid>
      <TagsInput
        label="Keywords"
        description="Other words that visitors may search for. Press Enter after each."
        {...form.getInputProps('keywords')}
        error={keywordErrorPath && form.errors[keywordErrorPath]}
      />
      <Checkbox
        label="Show in the shopping guide"
        {...form.getInputProps('isBusiness', { type: 'checkbox' })}
      />
    </Section>
  );
}
