import { getScoreBand } from '../../src/domain/scoreBand';

describe('getScoreBand', () => {
  it.each([
    [39, 'tight'],
    [40, 'fair'],
    [69, 'fair'],
    [70, 'good'],
  ])('maps %p to %s', (score, expected) => {
    expect(getScoreBand(score)).toBe(expected);
  });

  it('ignores the score of an unknown road', () => {
    expect(getScoreBand(35, false)).toBe('unknown');
  });
});
