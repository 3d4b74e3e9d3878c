import { placeInputSchema, type PlaceInput } from '@lookabout/domain';
import { buildPlace, buildSchedule, buildSpecialHours } from '@lookabout/domain/test';
import { expect, it } from 'vitest';
import { listDifferences } from './place-differences';

const base = placeInputSchema.parse({ ...buildPlace(), ...buildSchedule() });

function compareEdits(local: Partial<PlaceInput>, remote: Partial<PlaceInput>) {
  return listDifferences(
    { base, local: { ...base, ...local }, remote: { ...base, ...remote } },
    (id) => id,
  );
}

it('lists only what the remote edit changed', () => {
  expect(compareEdits({ street: 'Mill Lane 3' }, { phone: '1234' })).toEqual([
    {
      label: 'Phone',
      remoteFields: { phone: '1234' },
      remoteText: '1234',
      localText: '',
      isChangedLocally: false,
    },
  ]);
});

it('marks a field that both edits changed', () => {
  expect(compareEdits({ name: 'Local' }, { name: 'Remote' })).toMatchObject([
    { isChangedLocally: true },
  ]);
});

it('treats both coordinates as one position', () => {
  expect(compareEdits({ lon: 8.8 }, { lat: 49.5 })).toMatchObject([
    { remoteFields: { lat: 49.5, lon: base.lon } },
  ]);
});

it('spells out hours in the order of the week', () => {
  const [{ remoteText }] = compareEdits({}, buildSchedule({ weekday: 2, note: 'Tours only' }, {}));

  expect(remoteText).toBe('Monday 09:00–18:00\nTuesday 09:00–18:00 (Tours only)');
});

it.each(placeInputSchema.keyof().options)('reports a remote change of %s', (field) => {
  const listValues = {
    ...buildSchedule({}),
    specialHours: [buildSpecialHours()],
    keywords: ['mill'],
  };
  const value = { [field]: 'changed', ...listValues }[field];

  expect(compareEdits({}, { [field]: value })).toMatchObject([
    { remoteFields: { [field]: value } },
  ]);
});
