import { Text } from '@mantine/core';
import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import classes from './Banner.module.css';
import { Icon } from './Icon';

const ICONS_BY_TONE = {
  primary: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  error: mdiAlertCircleOutline,
};

interface BannerProps {
  tone: keyof typeof ICONS_BY_TONE;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone, action, children }: BannerProps): ReactElement {
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={classes.banner}
      style={{ color: `var(--color-${tone})` }}
    >
      <Icon path={ICONS_BY_TONE[tone]} />
      <Text size="sm" className={classes.text}>
        {children}
      </Text>
      {action}
    </div>
  );
}
