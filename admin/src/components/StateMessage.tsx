import { Group, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import classes from './StateMessage.module.css';

interface StateMessageProps {
  icon: string;
  title: string;
  text: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function StateMessage({ icon, title, text, children }: StateMessageProps): ReactElement {
  return (
    <Stack role="status" className={classes.message}>
      <Paper className={classes.icon}>
        <Icon path={icon} sizePx={56} />
      </Paper>
      <Title order={2} fz="lg">
        {title}
      </Title>
      <Text c="dimmed">{text}</Text>
      <Group justify="center">{children}</Group>
    </Stack>
  );
}
