import { mdiMessageTextOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Pager } from '@/components/Pager';
import { QueryState } from '@/components/QueryState';
import { RowList } from '@/components/RowList';
import { Section } from '@/components/Section';
import { StateMessage } from '@/components/StateMessage';
import { formatCount } from '@/services/format';
import { fetchInboxPage } from '../services/feedback.api';
import { MessageRow } from './MessageRow';

/** Messages arrive, and are mailed, in the background. */
const POLL_INTERVAL_MS = 5000;

export function Inbox(): ReactElement {
  const [requestedPage, setRequestedPage] = useState(1);
  const inboxQuery = useQuery({
    queryKey: ['feedback', requestedPage],
    queryFn: () => fetchInboxPage(requestedPage),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <QueryState query={inboxQuery} errorTitle="The messages could not be loaded">
      {({ items, totalCount, page, pageCount }) =>
        totalCount === 0 ? (
          <StateMessage
            icon={mdiMessageTextOutline}
            title="No messages yet"
            text="What visitors write under Contact in the app is sent to your mailbox, and kept here too."
          />
        ) : (
          <>
            <Section
              title="From visitors"
              detail={formatCount(totalCount, 'message')}
              hasPadding={false}
            >
              <RowList>
                {items.map((message) => (
                  <MessageRow key={message.id} message={message} />
                ))}
              </RowList>
            </Section>
            <Pager page={page} pageCount={pageCount} onChange={setRequestedPage} />
          </>
        )
      }
    </QueryState>
  );
}
