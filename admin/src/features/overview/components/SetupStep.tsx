import { Badge, Text, UnstyledButton } from '@mantine/core';
import { mdiCheckBold } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import classes from './SetupStep.module.css';

export interface SetupStepDefinition {
  title: string;
  summary: string;
  isComplete: boolean;
  /** Null while an earlier step is required. */
  content: ReactNode;
}

interface SetupStepProps extends SetupStepDefinition {
  stepNumber: number;
  isOpen: boolean;
  onOpen: () => void;
}

/** A closed step stays mounted, so that its form keeps what was typed. */
export function SetupStep({
  title,
  summary,
  isComplete,
  content,
  stepNumber,
  isOpen,
  onOpen,
}: SetupStepProps): ReactElement {
  return (
    <li>
      <UnstyledButton
        className={classes.header}
        aria-expanded={isOpen}
        disabled={!content}
        onClick={onOpen}
      >
        <span className={classes.number} data-complete={isComplete}>
          {isComplete ? <Icon path={mdiCheckBold} /> : stepNumber}
        </span>
        <div>
          <Text fw={700}>{title}</Text>
          <Text size="sm" c="dimmed">
            {summary}
          </Text>
        </div>
        {isComplete && (
          <Badge variant="light" color="success" ml="auto">
            Done
          </Badge>
        )}
      </UnstyledButton>
      <div className={classes.content} hidden={!isOpen}>
        {content}
      </div>
    </li>
  );
}
