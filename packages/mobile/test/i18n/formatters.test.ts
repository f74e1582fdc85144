import { createFormatters } from '../../src/i18n/formatters';

const english = createFormatters('en-GB');

it.each([
  [0, '0 m'],
  [643.4, '643 m'],
  [999.6, '1.0 km'],
  [4120, '4.1 km'],
  [99_960, '100 km'],
])('formats %p m as %p', (distanceM, expected) => {
  expect(english.formatDistance(distanceM)).toBe(expected);
});

it('rounds a walk to 10 m', () => {
  expect(english.formatWalkDistance(148)).toBe('150 m');
});

it.each([
  [0, '0 min'],
  [10, '1 min'],
  [780, '13 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %p s as %p', (durationS, expected) => {
  expect(english.formatDuration(durationS)).toBe(expected);
});

it.each([
  [2, undefined, '2.0 m'],
  [2.218, undefined, '2.22 m'],
  [2.3, 2, '2.30 m'],
])(
  'formats the length %p with decimals=%p as %p',
  (lengthM, decimals, expected) => {
    expect(english.formatMetres(lengthM, decimals)).toBe(expected);
  }
);

it.each([
  ['it-IT', '3,5 t'],
  ['en-US', '3.5 t'],
  ['de-DE', '3.5 t'],
])(
  'uses the decimal separator of the displayed language in %s',
  (locale, expected) => {
    expect(createFormatters(locale).formatTonnes(3.5)).toBe(expected);
  }
);

it.each([
  ['it-IT', /^21:43$/],
  ['en-US', /^9:43\sPM$/],
])('uses the clock of %s', (locale, expected) => {
  expect(
    createFormatters(locale).formatClockTime(new Date(2026, 4, 1, 21, 43))
  ).toMatch(expected);
});
