import { splitByMatches } from '../../src/domain/textMatch';

it.each([
  ['Via Teatro Greco', 'teat', ['Teat']],
  ['Via della Libertà', 'LIBERTA via', ['Via', 'Libertà']],
  ['Piazza Sant’Antonio', "sant'ant", ['Sant', 'Ant']],
  ['Via Roma', ' (*, ', []],
])('marks %s for the query %s', (label, query, expectedMatches) => {
  const spans = splitByMatches(label, query);

  expect(spans.filter(span => span.isMatch).map(span => span.text)).toEqual(
    expectedMatches
  );
  expect(spans.map(span => span.text).join('')).toBe(label);
});
