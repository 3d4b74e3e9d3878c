import { expect, it } from 'vitest';
import { storeImage } from '../../../test/store-content';
import { setUpGuide } from '../../../test/web-guide';

it('has a section for each top-level category with places', async () => {
  const { getPage } = await setUpGuide({ categoryId: 'cafe' }, { categoryId: 'museum' });

  expect((await getPage('/')).getTexts('h2')).toEqual(['Sights', 'Food and drink']);
});

it('links to the rest of a long section', async () => {
  const { getPage } = await setUpGuide(...Array(7).fill({}));

  const page = await getPage('/');

  expect(page.placeNames).toHaveLength(6);
  expect(page.getLinkUrl('Show all 7')).toBe('/?category=sights');
});

it('highlights the sight with a photo first', async () => {
  const { database, getPage } = await setUpGuide({ name: 'Abbey' }, { name: 'Tower' });
  await storeImage(database, { placeId: 'place-2' });

  expect((await getPage('/')).getTexts('[aria-label=Highlights] a')).toEqual(['Tower', 'Abbey']);
});

it('highlights the sight with more details first while none has a photo', async () => {
  const { getPage } = await setUpGuide(
    { name: 'Abbey' },
    { name: 'Tower', website: 'tower.example' },
  );

  expect((await getPage('/')).getTexts('[aria-label=Highlights] a')).toEqual(['Tower', 'Abbey']);
});

it('omits a deleted place', async () => {
  const { getPage } = await setUpGuide({ name: 'Abbey' }, { name: 'Tower', deleted: true });

  expect((await getPage('/')).placeNames).toEqual(['Abbey']);
});
