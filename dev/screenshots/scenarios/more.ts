import { openMoreRow, scrollDown, sendMessage } from '../../browser/phone-actions';
import type { Scenario } from '../scenario';

/** Longer than the three retries of a message take. */
const FAILURE_TIMEOUT_MS = 90_000;

export const scenarios: Scenario[] = [
  { name: 'more', tab: 'More', simulator: { cameraPermission: 'denied' } },
  { name: 'more-large-text', tab: 'More', textScale: 2 },
  {
    name: 'appearance',
    prepareScreen: (phone) => openMoreRow(phone, phone.t('settings.appearance.title')),
  },
  {
    name: 'language',
    prepareScreen: (phone) => openMoreRow(phone, phone.t('settings.language.title')),
  },
  { name: 'about', prepareScreen: (phone) => openMoreRow(phone, phone.t('settings.about.title')) },
  {
    name: 'about-scrolled',
    async prepareScreen(phone) {
      await openMoreRow(phone, phone.t('settings.about.title'));
      await scrollDown(phone, 2000);
    },
  },
  {
    name: 'contact-invalid',
    async prepareScreen(phone) {
      await openMoreRow(phone, phone.t('feedback.title'));
      await phone.page.getByRole('textbox', { name: phone.t('feedback.replyEmail') }).fill('ada@');
      await sendMessage(phone, 'Hello');
    },
  },
  {
    name: 'contact-history',
    async prepareScreen(phone) {
      await openMoreRow(phone, phone.t('feedback.title'));
      await phone.page.route('**/feedback', (route) => route.abort());
      await sendMessage(phone, 'Is the castle open on Easter Monday?');
      await phone.page
        .getByText(phone.t('feedback.resend'))
        .waitFor({ timeout: FAILURE_TIMEOUT_MS });
      await phone.setOffline(true);
      await sendMessage(phone, 'Please add the new bakery by the mill.');
    },
  },
];
