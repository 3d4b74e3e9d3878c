import { Group, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { DocumentTitle } from './DocumentTitle';
import classes from './Screen.module.css';

interface ScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, actions, children }: ScreenProps): ReactElement {
  return (
    <Stack gap="xl">
      <DocumentTitle title={title} />
      <Group justify="space-between">
        <h1 className={classes.title}>{title}</h1>
        {actions}
      </Group>
      {children}
    </Stack>
  );
}
