import { renderAsync, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { initializeI18n } from '@/services/i18n';
import { CompassArrow } from './CompassArrow';

async function renderArrowTransform(bearingDeg: number, headingDeg: number | null) {
  await renderAsync(<CompassArrow bearingDeg={bearingDeg} headingDeg={makeMutable(headingDeg)} />);
  const arrow = screen.getByRole('img').children.at(-1) as typeof screen.root;
  return StyleSheet.flatten(arrow.find((element) => typeof element.type === 'string').props.style)
    .transform;
}

beforeAll(initializeI18n);

describe('CompassArrow', () => {
  it('turns by the bearing minus the heading', async () => {
    expect(await renderArrowTransform(90, 30)).toEqual([{ rotate: '60deg' }]);
  });

  it('has north at the top without a compass', async () => {
    expect(await renderArrowTransform(90, null)).toEqual([{ rotate: '90deg' }]);
  });
});
