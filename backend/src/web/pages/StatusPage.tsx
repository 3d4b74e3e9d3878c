import {
  mdiCloudAlertOutline,
  mdiMapClockOutline,
  mdiMapMarkerOffOutline,
  mdiSignDirection,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { Layout } from '../components/Layout';
import { StateMessage } from '../components/StateMessage';
import { useMessages } from '../page-context';
import { TOWN_PATH } from '../paths';

/** An empty URL refers to the current page. */
const RELOAD_PATH = '';

const STATUSES = {
  notFound: { iconPath: mdiSignDirection, action: 'browse', actionPath: TOWN_PATH },
  gone: { iconPath: mdiMapMarkerOffOutline, action: 'browse', actionPath: TOWN_PATH },
  noContent: { iconPath: mdiMapClockOutline, action: 'retry', actionPath: RELOAD_PATH },
  unavailable: { iconPath: mdiCloudAlertOutline, action: 'retry', actionPath: RELOAD_PATH },
} as const;

export function StatusPage({ status }: { status: keyof typeof STATUSES }): ReactElement {
  const messages = useMessages();
  const { title, hint } = messages.pageStatus[status];
  const { iconPath, action, actionPath } = STATUSES[status];
  return (
    <Layout title={title}>
      <div className="status-page skyline">
        <StateMessage iconPath={iconPath}>
          <h1>{title}</h1>
          <p>{hint}</p>
          <a className="button primary-button" href={actionPath}>
            {messages[action]}
          </a>
        </StateMessage>
      </div>
    </Layout>
  );
}
