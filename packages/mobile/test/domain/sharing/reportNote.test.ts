import {
  cleanNote,
  isNoteTooLong,
} from '../../../src/domain/sharing/reportNote';

it('accepts 200 emoji, although they take 400 UTF-16 units', () => {
  expect(isNoteTooLong('🚐'.repeat(200))).toBe(false);
});

it('counts each code point of a flag emoji', () => {
  expect(isNoteTooLong(`${'a'.repeat(199)}🇮🇹`)).toBe(true);
});

it('removes NUL and outer white space from a note', () => {
  expect(cleanNote(' Low\0 arch\n')).toBe('Low arch');
});
