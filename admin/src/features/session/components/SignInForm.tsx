import { credentialsSchema } from '@lookabout/domain';
import { Button, PasswordInput, Stack, TextInput } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useApiForm } from '@/hooks/use-api-form';
import { accountQuery } from '../services/account-query';
import { signIn } from '../services/session.api';

interface SignInFormProps {
  initialEmail: string;
  onSignedIn?: () => void;
}

export function SignInForm({ initialEmail, onSignedIn }: SignInFormProps): ReactElement {
  const queryClient = useQueryClient();
  const { form, submitForm, status } = useApiForm({
    schema: credentialsSchema,
    initialValues: { email: initialEmail, password: '' },
    saveInput: signIn,
    onSaved: (account) => {
      queryClient.setQueryData(accountQuery.queryKey, account);
      onSignedIn?.();
    },
  });

  return (
    <form onSubmit={submitForm} noValidate>
      <Stack gap="lg">
        <TextInput
          label="E-mail address"
          inputMode="email"
          autoComplete="username"
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          data-autofocus
          {...form.getInputProps('password')}
        />
        {status.errorMessage && <Banner tone="error">{status.errorMessage}</Banner>}
        <Button type="submit" mt="xs" loading={status.isSaving}>
          Sign in
        </Button>
      </Stack>
    </form>
  );
}
