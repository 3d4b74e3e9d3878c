import { t } from 'i18next';
import { initializeI18n } from '@/services/i18n';
import {
  describeBearing,
  describeTurn,
  describeTurnDistance,
  describeWalkingTime,
} from './describe-progress';

beforeAll(initializeI18n);

it.each([
  [25, '1 min'],
  [480, '6 min'],
  [4790, '1 h 0 min'],
  [6000, '1 h 15 min'],
])('describes a walk of %d m as "%s"', (distanceM, expectedText) => {
  expect(describeWalkingTime(distanceM, t)).toBe(expectedText);
});

it.each([
  [22, 'Head north.'],
  [23, 'Head north-east.'],
  [270, 'Head west.'],
  [359, 'Head north.'],
])('describes a bearing of %d° as "%s"', (bearingDeg, expectedText) => {
  expect(describeBearing(bearingDeg, t)).toBe(expectedText);
});

it.each([
  ['right', 'Fischmarkt', 'Turn right into Fischmarkt'],
  ['steps-left', null, 'Take the steps on the left'],
  ['arrive', null, 'Arrive at Old Mill'],
] as const)('describes the maneuver %s onto %s as "%s"', (maneuver, streetName, expectedText) => {
  expect(describeTurn({ maneuver, streetName }, 'Old Mill', t)).toBe(expectedText);
});

it.each([
  [10, 'Now'],
  [196, 'In 200 m'],
])('describes a turn %d m ahead as "%s"', (distanceM, expectedText) => {
  expect(describeTurnDistance(distanceM, 'en', t)).toBe(expectedText);
});
