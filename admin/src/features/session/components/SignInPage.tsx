import { Paper, Stack, Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryState } from '@/components/QueryState';
import { Wordmark } from '@/components/Wordmark';
import { accountQuery } from '../services/account-query';
import { SignInForm } from './SignInForm';
import classes from './SignInPage.module.css';

function SignInCard(): ReactElement {
  return (
    <>
      <Paper p="xl">
        <Title fz="lg" mb="lg">
          Sign in to edit your town guide
        </Title>
        <SignInForm initialEmail="" />
      </Paper>
      <Text size="sm" c="dimmed" ta="center" px="xl">
        Forgotten your password? The person who runs your server can set a new one.
      </Text>
    </>
  );
}

export function SignInPage(): ReactElement {
  const query = useQuery(accountQuery);
  return (
    <main className={classes.page}>
      <Stack gap="xl" w="100%" maw="26rem">
        <Wordmark isLarge />
        {query.isPending ? (
          <ProgressBar label="Loading" fraction={null} />
        ) : (
          <QueryState query={query}>{() => <SignInCard />}</QueryState>
        )}
      </Stack>
    </main>
  );
}
