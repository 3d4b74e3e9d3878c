import type { Phone } from '../../browser/phone';
import { openPlace, pressButton, swipeRow } from '../../browser/phone-actions';
import type { Scenario } from '../scenario';

async function typeNote(phone: Phone): Promise<void> {
  await openPlace(phone, 'Withenford Castle');
  await pressButton(phone, phone.t('favourites.note.add'));
  await phone.page.getByRole('textbox').fill('Steps up, garden path back down.');
}

async function saveNote(phone: Phone): Promise<void> {
  await typeNote(phone);
  await pressButton(phone, phone.t('favourites.note.save'));
  await phone.page.getByRole('button', { name: phone.t('favourites.note.edit') }).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'favourites-empty', tab: 'Favourites' },
  {
    name: 'favourites',
    async prepareScreen(phone) {
      await saveNote(phone);
      await pressButton(phone, phone.t('common.back'));
      for (const name of ['Priory Park', 'Café Amélie', "Abbot's Mill"]) {
        await openPlace(phone, name);
        await pressButton(phone, phone.t('favourites.addToFavourites'));
        await pressButton(phone, phone.t('common.back'));
      }
      await phone.openTab('Favourites');
      await swipeRow(phone, 'Café Amélie');
    },
  },
  { name: 'note-editor', prepareScreen: typeNote },
  {
    name: 'note-discard',
    async prepareScreen(phone) {
      await typeNote(phone);
      await pressButton(phone, phone.t('common.back'));
    },
  },
  { name: 'note-saved', prepareScreen: saveNote },
];
