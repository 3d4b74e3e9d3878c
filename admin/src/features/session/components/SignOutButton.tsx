import { Button } from '@mantine/core';
import { mdiLogout } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { showError } from '@/services/toasts';
import { signOut } from '../services/session.api';

/** The page load discards all cached data. */
function signOutAndReload(): void {
  signOut().then(() => window.location.assign(import.meta.env.BASE_URL), showError);
}

export function SignOutButton(): ReactElement {
  return (
    <Button variant="outline" leftSection={<Icon path={mdiLogout} />} onClick={signOutAndReload}>
      Sign out
    </Button>
  );
}
