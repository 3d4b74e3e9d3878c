import { Paper, Stack, Text } from '@mantine/core';
import { useId, type ReactElement, type ReactNode } from 'react';
import classes from './Section.module.css';

interface SectionProps {
  title: string;
  /** Shown at the end of the dotted rule, such as a count. */
  detail?: string;
  /** False for rows that reach the card's border. */
  hasPadding?: boolean;
  children: ReactNode;
}

export function Section({
  title,
  detail,
  hasPadding = true,
  children,
}: SectionProps): ReactElement {
  const titleId = useId();
  const spacing = hasPadding ? 'lg' : 0;

  return (
    <section aria-labelledby={titleId}>
      <div className={classes.header}>
        <h2 id={titleId} className={classes.title}>
          {title}
        </h2>
        {detail && (
          <Text size="xs" fw={700} c="dimmed" flex="none">
            {detail}
          </Text>
        )}
      </div>
      <Paper p={spacing}>
        <Stack gap={spacing}>{children}</Stack>
      </Paper>
    </section>
  );
}
