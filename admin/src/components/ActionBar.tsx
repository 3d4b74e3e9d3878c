import { Group, Paper, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './ActionBar.module.css';

interface ActionBarProps {
  message: string;
  isError?: boolean;
  children: ReactNode;
}

/** Stays at the bottom of the window while its parent scrolls. */
export function ActionBar({ message, isError = false, children }: ActionBarProps): ReactElement {
  return (
    <Paper className={classes.bar}>
      <Text role="status" fw={600} c={isError ? 'error' : undefined} flex="1 1 10rem">
        {message}
      </Text>
      <Group>{children}</Group>
    </Paper>
  );
}
