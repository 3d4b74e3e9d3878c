import { TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { FieldGrid } from '@/components/FieldGrid';
import { Section } from '@/components/Section';
import type { PlaceFormProps } from '../types';

export function ContactSection({ form }: PlaceFormProps): ReactElement {
  return (
    <Section title="Address and contact">
      <TextInput label="Street and number" {...form.getInputProps('street')} />
      <FieldGrid>
        <TextInput label="Postcode" {...form.getInputProps('postcode')} />
        <TextInput label="Town" {...form.getInputProps('city')} />
      </FieldGrid>
      <FieldGrid>
        <TextInput label="Phone" inputMode="tel" {...form.getInputProps('phone')} />
        <TextInput label="E-mail" inputMode="email" {...form.getInputProps('email')} />
      </FieldGrid>
      <TextInput label="Website" inputMode="url" {...form.getInputProps('website')} />
    </Section>
  );
}
