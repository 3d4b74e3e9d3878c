import { getDefaultZIndex, Modal, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useSessionExpiry } from '../hooks/use-session-expiry';
import { SignInForm } from './SignInForm';

/** Opens above the current screen and its dialogs, which stay mounted. */
export function SessionExpiryDialog({ email }: { email: string }): ReactElement {
  const { isExpired, clearExpiry } = useSessionExpiry();
  return (
    <Modal
      opened={isExpired}
      onClose={clearExpiry}
      title="Please sign in again"
      closeOnClickOutside={false}
      zIndex={getDefaultZIndex('overlay')}
    >
      <Text mb="lg">
        Your session has ended. What you typed is still there: sign in, then save it.
      </Text>
      <SignInForm initialEmail={email} onSignedIn={clearExpiry} />
    </Modal>
  );
}
