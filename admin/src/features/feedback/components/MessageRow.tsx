import { FEEDBACK_TOPIC_LABELS, type InboxMessage } from '@lookabout/domain';
import { Badge, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { formatDateTime } from '@/services/format';
import { MessageActions } from './MessageActions';

function DeliveryBadge({ deliveryState, lastError }: InboxMessage): ReactElement {
  const badges = {
    sent: { color: 'success', label: 'Sent to your mailbox' },
    failed: { color: 'error', label: 'Not delivered' },
    queued: lastError
      ? { color: 'warning', label: 'Not delivered yet, trying again' }
      : { color: 'secondary', label: 'Sending' },
  };
  const { color, label } = badges[deliveryState];
  return (
    <Badge variant="light" color={color}>
      {label}
    </Badge>
  );
}

export function MessageRow({ message }: { message: InboxMessage }): ReactElement {
  return (
    <Group component="li" align="start" gap="lg" p="lg">
      <Stack gap="sm" flex="1 1 24rem" miw={0}>
        <div>
          <Group gap="sm">
            <Text fw={700}>{FEEDBACK_TOPIC_LABELS[message.topic]}</Text>
            <DeliveryBadge {...message} />
          </Group>
          <Text size="sm" c="dimmed">
            {formatDateTime(message.createdAt)} · {message.replyEmail ?? 'No address for a reply'}
          </Text>
        </div>
        <Text maw="44rem" style={{ whiteSpace: 'pre-line' }}>
          {message.body}
        </Text>
        {message.lastError && (
          <Text size="sm" c="error">
            The last attempt to mail it failed: {message.lastError}
          </Text>
        )}
      </Stack>
      <MessageActions {...message} />
    </Group>
  );
}
