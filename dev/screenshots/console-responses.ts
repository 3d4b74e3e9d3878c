import type {
  GuideOverview,
  InboxMessage,
  MapImport,
  ResultPage,
  TownSettings,
} from '@lookabout/domain';
import { SAMPLE_TOWN } from '../sample-town/town';

// Responses of the console's API for the states that the shared sample town is not in.

const TIMESTAMP = '2027-01-08T09:41:00Z';

function buildPage<Item>(items: Item[]): ResultPage<Item> {
  return { items, totalCount: items.length, page: 1, pageCount: 1 };
}

export const EMPTY_PAGE = buildPage([]);

export const EMPTY_OVERVIEW: GuideOverview = {
  placeCounts: { published: 0, review: 0, deleted: 0, photo: 0, hours: 0, description: 0 },
  undeliveredMessageCount: 0,
};

export const OVERVIEW_WITH_WARNINGS: GuideOverview = {
  placeCounts: { published: 123, review: 3, deleted: 2, photo: 58, hours: 31, description: 12 },
  undeliveredMessageCount: 1,
};

export const TOWN_WITHOUT_MAP: TownSettings = {
  name: SAMPLE_TOWN.name,
  timeZone: SAMPLE_TOWN.timeZone,
  countryCode: SAMPLE_TOWN.countryCode,
  region: null,
  bounds: null,
  center: null,
  tileUrlTemplates: null,
  operatorName: '',
  operatorAddress: '',
  operatorPhone: null,
  operatorEmail: null,
  operatorWebsite: null,
  privacyPolicy: '',
  legalNotice: '',
};

export const RUNNING_MAP_IMPORT: MapImport = {
  fileName: 'withenford.osm.pbf',
  updatedAt: TIMESTAMP,
  status: {
    state: 'running',
    progress: { stage: 'Drawing the map', completedCount: 277, totalCount: 426 },
  },
};

export const INBOX_PAGE = buildPage<InboxMessage>([
  {
    id: 'message-1',
    topic: 'question',
    body: 'We are coming on Sunday with my father, who uses a wheelchair.\nIs there a way up to the castle without steps?',
    replyEmail: 'marta@example.org',
    createdAt: TIMESTAMP,
    deliveryState: 'sent',
    lastError: null,
  },
  {
    id: 'message-2',
    topic: 'suggestion',
    body: 'The Copper Kettle now closes at four on Saturdays.',
    replyEmail: null,
    createdAt: '2027-01-02T16:05:00Z',
    deliveryState: 'failed',
    lastError: '552 Mailbox full',
  },
]);
