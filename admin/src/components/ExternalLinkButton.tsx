import { Button } from '@mantine/core';
import { mdiOpenInNew } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** Opens a page of the web guide in a new tab. */
export function ExternalLinkButton({ href, label }: { href: string; label: string }): ReactElement {
  return (
    <Button
      component="a"
      href={href}
      target="_blank"
      variant="default"
      leftSection={<Icon path={mdiOpenInNew} />}
    >
      {label}
    </Button>
  );
}
