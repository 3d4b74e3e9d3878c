import {
  enterQuery,
  openPlace,
  pressButton,
  pressChip,
  scrollDown,
} from '../../browser/phone-actions';
import type { Scenario } from '../scenario';

const CASTLE = 'Withenford Castle';
const LONG_NAME = "The Worshipful Company of Glovers and Leatherworkers' Heritage Gallery";

export const scenarios: Scenario[] = [
  { name: 'list', tab: 'List' },
  {
    name: 'list-filtered',
    tab: 'List',
    settings: { activeCategoryIds: ['sights'] },
    prepareScreen: (phone) => pressChip(phone, phone.t('places.openNow')),
  },
  { name: 'list-no-match', tab: 'List', prepareScreen: (phone) => enterQuery(phone, 'musem') },
  {
    name: 'list-location-not-asked',
    tab: 'List',
    simulator: { locationPermission: 'undetermined' },
  },
  {
    name: 'list-offline-approximate',
    tab: 'List',
    simulator: { fixQuality: 'approximate' },
    prepareScreen: (phone) => phone.setOffline(true),
  },
  {
    name: 'shopping-guide',
    tab: 'List',
    prepareScreen: (phone) => pressButton(phone, phone.t('places.shoppingGuide')),
  },
  { name: 'detail', prepareScreen: (phone) => openPlace(phone, CASTLE) },
  {
    name: 'detail-scrolled',
    async prepareScreen(phone) {
      await openPlace(phone, CASTLE);
      await scrollDown(phone, 700);
    },
  },
  {
    name: 'detail-offline',
    async prepareScreen(phone) {
      await phone.setOffline(true);
      await openPlace(phone, 'Café Amélie');
    },
  },
  { name: 'detail-no-photo', prepareScreen: (phone) => openPlace(phone, LONG_NAME) },
  { name: 'detail-large-text', textScale: 2, prepareScreen: (phone) => openPlace(phone, CASTLE) },
  { name: 'detail-removed', launchApp: (phone) => phone.launchApp('/places/unknown') },
];
