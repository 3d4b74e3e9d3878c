import { formatLine, parseLine, parsePosition } from '../../../../test/route-builders';
import { interpolateLine, matchPosition, measureLine, sliceLine } from './measured-line';

const CORNER = measureLine(parseLine('0,0 0,100 50,100'));
const HAIRPIN = measureLine(parseLine('0,0 0,100 12,100 12,0'));

describe('interpolateLine', () => {
  it.each([
    [-5, '0,0'],
    [40, '0,40'],
    [120, '20,100'],
    [999, '50,100'],
  ])('maps an offset of %d m to %s', (offsetM, expectedPosition) => {
    expect(formatLine([interpolateLine(CORNER, offsetM)])).toBe(expectedPosition);
  });

  it('skips a segment without length', () => {
    const line = measureLine(parseLine('0,0 0,0 0,100'));

    expect(formatLine([interpolateLine(line, 0)])).toBe('0,0');
  });
});

describe('sliceLine', () => {
  it('returns the part after the offset', () => {
    expect(formatLine(sliceLine(CORNER, 40))).toBe('0,40 0,100 50,100');
  });
});

describe('matchPosition', () => {
  it('measures along and beside the line', () => {
    expect(matchPosition(CORNER, parsePosition('30,108'), 120)).toEqual({
      offsetM: expect.closeTo(130, 0),
      deviationM: expect.closeTo(8, 0),
    });
  });

  it('stays on the first leg of a hairpin when a fix is nearer to the second', () => {
    expect(matchPosition(HAIRPIN, parsePosition('11,50'), 48).offsetM).toBeCloseTo(50, 0);
  });

  it('stays on the second leg of a hairpin when a fix is nearer to the first', () => {
    expect(matchPosition(HAIRPIN, parsePosition('1,50'), 160).offsetM).toBeCloseTo(162, 0);
  });

  it('follows the user around a hairpin', () => {
    const offsetM = parseLine('0,90 0,98 6,100 12,95 12,80').reduce(
      (previousOffsetM, position) => matchPosition(HAIRPIN, position, previousOffsetM).offsetM,
      80,
    );

    expect(offsetM).toBeCloseTo(132, 0);
  });

  it('catches up after a gap in the fixes', () => {
    expect(matchPosition(CORNER, parsePosition('40,100'), 0).offsetM).toBeCloseTo(140, 0);
  });

  it('follows a user who walks back', () => {
    expect(matchPosition(CORNER, parsePosition('0,90'), 105).offsetM).toBeCloseTo(90, 0);
  });
});
