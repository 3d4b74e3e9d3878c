import { createMailUrl, type InboxMessage } from '@lookabout/domain';
import { Button, Group } from '@mantine/core';
import { mdiDeleteOutline, mdiReplyOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { confirmDeletion } from '@/services/confirm-deletion';
import { showSuccess } from '@/services/toasts';
import { deleteMessage, resendMessage } from '../services/feedback.api';

export function MessageActions({ id, replyEmail, lastError }: InboxMessage): ReactElement {
  const replyUrl = createMailUrl(replyEmail);
  const resending = useMutation({
    mutationFn: () => resendMessage(id),
    onSuccess: () => showSuccess('The message is being sent to your mailbox again.'),
  });
  const deletion = useMutation({ mutationFn: () => deleteMessage(id) });
  const requestDeletion = (): void =>
    confirmDeletion({
      title: 'Delete this message?',
      consequence:
        'The text and the sender’s address are removed for good. A copy in your mailbox stays there.',
      onConfirm: () => deletion.mutate(),
    });

  return (
    <Group gap="sm">
      {replyUrl && (
        <Button
          component="a"
          href={replyUrl}
          variant="default"
          leftSection={<Icon path={mdiReplyOutline} />}
        >
          Reply
        </Button>
      )}
      <Button
        variant={lastError ? 'outline' : 'default'}
        loading={resending.isPending}
        onClick={() => resending.mutate()}
      >
        Resend
      </Button>
      <IconButton
        icon={mdiDeleteOutline}
        label="Delete this message"
        color="error"
        onClick={requestDeletion}
      />
    </Group>
  );
}
