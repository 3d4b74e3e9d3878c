import { ActionIcon } from '@mantine/core';
import type { ComponentProps, ReactElement } from 'react';
import { Icon } from './Icon';

interface IconButtonProps extends ComponentProps<'button'> {
  icon: string;
  label: string;
}

export function IconButton({ icon, label, ...buttonProps }: IconButtonProps): ReactElement {
  return (
    <ActionIcon aria-label={label} title={label} {...buttonProps}>
      <Icon path={icon} />
    </ActionIcon>
  );
}
