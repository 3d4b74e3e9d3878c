import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@lookabout/domain';
import { PasswordInput, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormFooter } from '@/components/FormFooter';
import { useApiForm } from '@/hooks/use-api-form';
import { showSuccess } from '@/services/toasts';
import { accountQuery } from '../services/account-query';
import { changePassword } from '../services/session.api';

const EMPTY_VALUES = { currentPassword: '', newPassword: '', repeatedPassword: '' };

export function PasswordForm(): ReactElement {
  const account = useQuery(accountQuery).data;
  const { form, submitForm, status } = useApiForm({
    schema: passwordChangeSchema,
    initialValues: EMPTY_VALUES,
    saveInput: changePassword,
    onSaved: () => {
      form.setInitialValues(EMPTY_VALUES);
      form.reset();
      showSuccess('Your password is changed, and your other devices are signed out.');
    },
  });

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="lg">
        <Text>
          You are signed in as <b>{account?.email}</b>.
        </Text>
        <PasswordInput
          label="Current password"
          autoComplete="current-password"
          {...form.getInputProps('currentPassword')}
        />
        <PasswordInput
          label="New password"
          description={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
          autoComplete="new-password"
          {...form.getInputProps('newPassword')}
        />
        <PasswordInput
          label="Repeat the new password"
          autoComplete="new-password"
          {...form.getInputProps('repeatedPassword')}
        />
        <FormFooter status={status} submitLabel="Change password" />
      </Stack>
    </form>
  );
}
