import { BUILT_IN_CATEGORIES } from '@lookabout/domain';
import { mdiGlassWine } from '@mdi/js';
import { expect, it } from 'vitest';
import { isIconName } from '../core/icons';
import { searchIcons } from './icon-search';

it('finds an icon by its words in any order', () => {
  expect(searchIcons('Wine glass')).toEqual([{ name: 'glass-wine', path: mdiGlassWine }]);
});

it('lists the closest name first', () => {
  expect(searchIcons('car')[0].name).toBe('car');
});

it('has the icon of every built-in category', () => {
  expect(BUILT_IN_CATEGORIES.filter(({ icon }) => !isIconName(icon))).toEqual([]);
});
